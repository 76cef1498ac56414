/* global document */
// Puts index.html's plain page into the browser's language. It is ES5, since the app and its catalogues can't be run.
(function () {
  var IDS = ['old', 'failed', 'retry', 'elsewhere', 'code'];
  var WORDS = {
    en: [],
    ja: [
      'このブラウザは古すぎます',
      'ページを読み込めませんでした',
      '接続を確認して、もう一度お試しください。',
      'この端末または別の端末の最新のブラウザで、次のアドレスを開いてください。',
      'ミーティングコード',
    ],
    zh: [
      '浏览器版本过旧',
      '页面未能加载',
      '请检查网络连接，然后重试。',
      '请在本设备或其他设备上，用最新版浏览器打开以下地址。',
      '会议码',
    ],
    'zh-Hant': [
      '瀏覽器版本過舊',
      '頁面未能載入',
      '請檢查網路連線，然後重試。',
      '請在本裝置或其他裝置上，用最新版瀏覽器開啟以下網址。',
      '會議碼',
    ],
    ko: [
      '브라우저가 너무 오래되었습니다',
      '페이지를 불러오지 못했습니다',
      '연결을 확인한 뒤 다시 시도하세요.',
      '이 기기나 다른 기기의 최신 브라우저에서 아래 주소를 여세요.',
      '회의 코드',
    ],
    es: [
      'Este navegador es demasiado antiguo',
      'La página no se cargó',
      'Comprueba tu conexión y vuelve a intentarlo.',
      'Abre esta dirección en un navegador actualizado, aquí o en otro dispositivo.',
      'Código de la reunión',
    ],
    fr: [
      'Ce navigateur est trop ancien',
      'La page ne s’est pas chargée',
      'Vérifiez votre connexion, puis réessayez.',
      'Ouvrez cette adresse dans un navigateur à jour, ici ou sur un autre appareil.',
      'Code de la réunion',
    ],
    de: [
      'Dieser Browser ist zu alt',
      'Die Seite wurde nicht geladen',
      'Verbindung prüfen und erneut versuchen.',
      'Diese Adresse in einem aktuellen Browser öffnen, hier oder auf einem anderen Gerät.',
      'Meeting-Code',
    ],
    pt: [
      'Este navegador é muito antigo',
      'A página não carregou',
      'Verifique sua conexão e tente novamente.',
      'Abra este endereço em um navegador atualizado, aqui ou em outro dispositivo.',
      'Código da reunião',
    ],
    vi: [
      'Trình duyệt này quá cũ',
      'Không tải được trang',
      'Hãy kiểm tra kết nối rồi thử lại.',
      'Hãy mở địa chỉ này bằng trình duyệt mới nhất, trên thiết bị này hoặc thiết bị khác.',
      'Mã cuộc họp',
    ],
    id: [
      'Browser ini terlalu lama',
      'Halaman gagal dimuat',
      'Periksa koneksi Anda, lalu coba lagi.',
      'Buka alamat ini di browser terbaru, di perangkat ini atau perangkat lain.',
      'Kode rapat',
    ],
  };

  function languageOf(tag) {
    return /^zh-(hant|tw|hk|mo)/i.test(tag) ? 'zh-Hant' : tag.split('-')[0].toLowerCase();
  }
  function isKnown(language) {
    return language in WORDS;
  }

  var language = (navigator.languages || [navigator.language]).map(languageOf).filter(isKnown)[0] || 'en';
  WORDS[language].forEach(function (words, index) {
    var element = document.getElementById(IDS[index]);
    if (!element) return;
    element.textContent = words;
    element.lang = language;
  });
})();
