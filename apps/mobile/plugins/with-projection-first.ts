import { AndroidConfig, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const IMPORTS = [
  'android.app.ActivityManager',
  'android.content.Intent',
  'android.os.Handler',
  'com.oney.WebRTCModule.MediaProjectionService',
];

const METHODS = `
  override fun onActivityResult(requestCode: Int, resultCode: Int, data: Intent?) {
    // MediaProjectionManager.getMediaProjection reads this extra, so every consent that can work has it.
    // Another app's result may hold extras that can't be unpacked here.
    val consent = runCatching { data?.hasExtra("android.media.projection.extra.EXTRA_MEDIA_PROJECTION") }
    if (resultCode == RESULT_OK && consent.getOrNull() == true) {
      MediaProjectionService.launch(this)
      awaitProjectionService(100) { super.onActivityResult(requestCode, resultCode, data) }
    } else {
      super.onActivityResult(requestCode, resultCode, data)
    }
  }

  // getRunningServices is deprecated for other apps' services, and still lists the caller's own.
  @Suppress("DEPRECATION")
  private fun awaitProjectionService(pollsLeft: Int, proceed: () -> Unit) {
    val running = (getSystemService(ACTIVITY_SERVICE) as ActivityManager).getRunningServices(Int.MAX_VALUE).any {
      it.foreground && it.service.className == MediaProjectionService::class.java.name
    }
    if (running || pollsLeft == 0) {
      proceed()
    } else {
      Handler(mainLooper).postDelayed({ awaitProjectionService(pollsLeft - 1, proceed) }, 30L)
    }
  }
`;

/**
 * Android refuses to capture the screen until the projection service is in the foreground. WebRTC 144 starts both at
 * once and hides the refusal, which leaves a blank share. So it is told of the person's consent only once the service runs.
 */
const withProjectionFirst: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    const { addImports, appendContentsInsideDeclarationBlock } = AndroidConfig.CodeMod;
    const activity = mod.modResults;
    if (activity.contents.includes(METHODS)) return mod;
    const extended = appendContentsInsideDeclarationBlock(activity.contents, 'class MainActivity', METHODS);
    activity.contents = addImports(extended, IMPORTS, false);
    return mod;
  });

export default withProjectionFirst;
