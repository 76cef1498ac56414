import type { LanguageCode } from './languages.ts';

/**
 * Model-written. Not in the catalogues, which load on demand and lack some caption languages: an invitation needs up to
 * three languages at once, and a browser opens its share sheet only straight from the tap.
 */
export const WORDING: Record<LanguageCode, [join: string, code: string]> = {
  en: ['Join the video meeting with the link below. No account needed.', 'Code: '],
  ja: ['下のリンクからビデオ会議にご参加ください。アカウントは不要です。', 'コード：'],
  zh: ['请通过下方链接加入视频会议，无需注册账号。', '会议码：'],
  ko: ['아래 링크로 화상 회의에 참여하세요. 계정은 필요 없습니다.', '코드: '],
  es: ['Únete a la videollamada con el enlace de abajo. No necesitas cuenta.', 'Código: '],
  fr: ['Rejoignez la visioconférence avec le lien ci-dessous. Aucun compte requis.', 'Code\u00a0: '],
  de: ['Nehmen Sie über den Link unten am Videomeeting teil. Kein Konto nötig.', 'Code: '],
  pt: ['Entre na reunião por vídeo pelo link abaixo. Não é preciso ter conta.', 'Código: '],
  it: ['Partecipa alla videoriunione dal link qui sotto. Non serve un account.', 'Codice: '],
  ru: ['Присоединяйтесь к видеовстрече по ссылке ниже. Регистрация не нужна.', 'Код: '],
  id: ['Gabung ke rapat video melalui tautan di bawah ini. Tidak perlu akun.', 'Kode: '],
  vi: ['Hãy tham gia cuộc họp video qua liên kết bên dưới. Không cần tài khoản.', 'Mã: '],
  th: ['เข้าร่วมการประชุมทางวิดีโอได้จากลิงก์ด้านล่าง ไม่ต้องมีบัญชี', 'รหัส: '],
  tr: ['Görüntülü toplantıya aşağıdaki bağlantıdan katılın. Hesap gerekmez.', 'Kod: '],
  ar: ['انضم إلى اجتماع الفيديو عبر الرابط أدناه. لا حاجة إلى حساب.', 'الرمز: '],
  hi: ['नीचे दिए गए लिंक से वीडियो मीटिंग में शामिल हों। खाते की ज़रूरत नहीं है।', 'कोड: '],
  nl: ['Neem via de link hieronder deel aan de videovergadering. Geen account nodig.', 'Code: '],
  pl: ['Dołącz do spotkania wideo, klikając poniższy link. Konto nie jest potrzebne.', 'Kod: '],
  sv: ['Gå med i videomötet via länken nedan. Inget konto behövs.', 'Kod: '],
};
