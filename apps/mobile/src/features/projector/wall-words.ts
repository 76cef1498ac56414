import type { LanguageCode } from '@mvm/protocol';

/** Model-written. A room reads them in the meeting's languages, which the interface's catalogues don't all have. */
export const WALL_WORDS: Record<LanguageCode, { scan: string; empty: string }> = {
  en: { scan: 'Read on your phone', empty: 'Captions appear here when someone speaks.' },
  ja: { scan: 'スマホで字幕を読む', empty: '誰かが話すと、ここに字幕が表示されます。' },
  zh: { scan: '扫码在手机上看字幕', empty: '有人发言时，字幕会显示在这里。' },
  ko: { scan: '휴대폰으로 자막 보기', empty: '누군가 말하면 여기에 자막이 표시됩니다.' },
  es: { scan: 'Lee en tu móvil', empty: 'Los subtítulos aparecerán aquí cuando alguien hable.' },
  fr: { scan: 'Lire sur votre mobile', empty: 'Les sous-titres s’affichent ici dès que quelqu’un parle.' },
  de: { scan: 'Am Handy mitlesen', empty: 'Sobald jemand spricht, erscheinen hier Untertitel.' },
  pt: { scan: 'Leia no seu celular', empty: 'As legendas aparecem aqui quando alguém fala.' },
  it: { scan: 'Leggi sul telefono', empty: 'I sottotitoli compaiono qui quando qualcuno parla.' },
  ru: { scan: 'Читайте на телефоне', empty: 'Субтитры появятся здесь, когда кто-нибудь заговорит.' },
  id: { scan: 'Baca di ponsel Anda', empty: 'Subtitel akan muncul di sini saat ada yang berbicara.' },
  vi: { scan: 'Đọc trên điện thoại', empty: 'Phụ đề sẽ hiện ở đây khi có người nói.' },
  th: { scan: 'อ่านบนโทรศัพท์ของคุณ', empty: 'คำบรรยายจะปรากฏที่นี่เมื่อมีคนพูด' },
  tr: { scan: 'Telefonunuzdan okuyun', empty: 'Biri konuştuğunda altyazılar burada görünür.' },
  ar: { scan: 'اقرأ على هاتفك', empty: 'تظهر الترجمة هنا عندما يتحدث أحد.' },
  hi: { scan: 'अपने फ़ोन पर पढ़ें', empty: 'किसी के बोलने पर कैप्शन यहाँ दिखेंगे।' },
  nl: { scan: 'Lees mee op je telefoon', empty: 'Ondertitels verschijnen hier zodra iemand spreekt.' },
  pl: { scan: 'Czytaj na telefonie', empty: 'Napisy pojawią się tutaj, gdy ktoś zacznie mówić.' },
  sv: { scan: 'Läs i mobilen', empty: 'Undertexter visas här när någon talar.' },
};
