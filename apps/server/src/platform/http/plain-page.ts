/**
 * Allows the one script inside the web app's index.html, which shows a plain page when the app can't start. As a file,
 * it could fail to arrive along with the app. A test gives the new value when that script changes.
 */
export const PLAIN_PAGE_SCRIPT = "'sha256-CYyfDpNGJVI2VvpXdRpwnGFcFZWAHCVuojq3LgTnq4Q='";
