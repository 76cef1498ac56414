import { LANGUAGE_CODES, type LanguageCode, languageOfTag } from '../languages.ts';
import { folded } from './fold.ts';

/**
 * What `Intl.DisplayNames` calls each language in all the others. Phones lack it, so a test holds this table to it.
 * Indonesian's have "bahasa" in front, without which they are the names of countries.
 */
export const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: 'english|英語|英语|영어|inglés|anglais|englisch|inglês|inglese|английский|bahasa inggris|tiếng anh|อังกฤษ|ingilizce|الإنجليزية|अंग्रेज़ी|engels|angielski|engelska|英文',
  ja: 'japanese|日本語|日语|일본어|japonés|japonais|japanisch|japonês|giapponese|японский|bahasa jepang|tiếng nhật|ญี่ปุ่น|japonca|اليابانية|जापानी|japans|japoński|japanska|日文',
  zh: 'chinese|中国語|中文|중국어|chino|chinois|chinesisch|chinês|cinese|китайский|bahasa tionghoa|tiếng trung|จีน|çince|الصينية|चीनी|chinees|chiński|kinesiska',
  ko: 'korean|韓国語|韩语|한국어|coreano|coréen|koreanisch|корейский|bahasa korea|tiếng hàn|เกาหลี|korece|الكورية|कोरियाई|koreaans|koreański|koreanska|韓文',
  es: 'spanish|スペイン語|西班牙语|스페인어|español|espagnol|spanisch|espanhol|spagnolo|испанский|bahasa spanyol|tiếng tây ban nha|สเปน|ispanyolca|الإسبانية|स्पेनिश|spaans|hiszpański|spanska|西班牙文',
  fr: 'french|フランス語|法语|프랑스어|francés|français|französisch|francês|francese|французский|bahasa prancis|tiếng pháp|ฝรั่งเศส|fransızca|الفرنسية|फ़्रेंच|frans|francuski|franska|法文',
  de: 'german|ドイツ語|德语|독일어|alemán|allemand|deutsch|alemão|tedesco|немецкий|bahasa jerman|tiếng đức|เยอรมัน|almanca|الألمانية|जर्मन|duits|niemiecki|tyska|德文',
  pt: 'portuguese|ポルトガル語|葡萄牙语|포르투갈어|portugués|portugais|portugiesisch|português|portoghese|португальский|bahasa portugis|tiếng bồ đào nha|โปรตุเกส|portekizce|البرتغالية|पुर्तगाली|portugees|portugalski|portugisiska|葡萄牙文',
  it: 'italian|イタリア語|意大利语|이탈리아어|italiano|italien|italienisch|итальянский|bahasa italia|tiếng italy|อิตาลี|italyanca|الإيطالية|इतालवी|italiaans|włoski|italienska|義大利文',
  ru: 'russian|ロシア語|俄语|러시아어|ruso|russe|russisch|russo|русский|bahasa rusia|tiếng nga|รัสเซีย|rusça|الروسية|रूसी|rosyjski|ryska|俄文',
  id: 'indonesian|インドネシア語|印度尼西亚语|인도네시아어|indonesio|indonésien|indonesisch|indonésio|indonesiano|индонезийский|bahasa indonesia|tiếng indonesia|อินโดนีเซีย|endonezce|الإندونيسية|इंडोनेशियाई|indonezyjski|indonesiska|印尼文',
  vi: 'vietnamese|ベトナム語|越南语|베트남어|vietnamita|vietnamien|vietnamesisch|вьетнамский|bahasa vietnam|tiếng việt|เวียดนาม|vietnamca|الفيتنامية|वियतनामी|vietnamees|wietnamski|vietnamesiska|越南文',
  th: 'thai|タイ語|泰语|태국어|tailandés|thaï|thailändisch|tailandês|thailandese|тайский|bahasa thai|tiếng thái|ไทย|tayca|التايلاندية|थाई|tajski|thailändska|泰文',
  tr: 'turkish|トルコ語|土耳其语|튀르키예어|turco|turc|türkisch|турецкий|bahasa turki|tiếng thổ nhĩ kỳ|ตุรกี|türkçe|التركية|तुर्की|turks|turecki|turkiska|土耳其文',
  ar: 'arabic|アラビア語|阿拉伯语|아랍어|árabe|arabe|arabisch|arabo|арабский|bahasa arab|tiếng ả rập|อาหรับ|arapça|العربية|अरबी|arabski|arabiska|阿拉伯文',
  hi: 'hindi|ヒンディー語|印地语|힌디어|хинди|bahasa hindi|tiếng hindi|ฮินดี|hintçe|الهندية|हिन्दी|印地文',
  nl: 'dutch|オランダ語|荷兰语|네덜란드어|neerlandés|néerlandais|niederländisch|holandês|olandese|нидерландский|bahasa belanda|tiếng hà lan|ดัตช์|felemenkçe|الهولندية|डच|nederlands|niderlandzki|nederländska|荷蘭文',
  pl: 'polish|ポーランド語|波兰语|폴란드어|polaco|polonais|polnisch|polonês|polacco|польский|bahasa polski|tiếng ba lan|โปแลนด์|lehçe|البولندية|पोलिश|pools|polski|polska|波蘭文',
  sv: 'swedish|スウェーデン語|瑞典语|스웨덴어|sueco|suédois|schwedisch|svedese|шведский|bahasa swedia|tiếng thụy điển|สวีเดน|isveççe|السويدية|स्वीडिश|zweeds|szwedzki|svenska|瑞典文',
};

const LANGUAGE_TAG = /^[a-z]{2}([-_]([a-z]{2}|han[st]|\d{3}))*$/;

/** 英語, 英语, 英文 and 英訳 are one name. */
const stem = (name: string) => name.replace(/[語语文訳]$/, '語');

let byName: Map<string, LanguageCode> | undefined;

/** The language that a person means by `ja`, `zh-TW`, `JAPANESE`, `日本語`, `简体中文` or `Chinese (Simplified)`. */
export function languageNamed(name: string): LanguageCode | undefined {
  const plain = folded(name)
    .replace(/\([^()]*\)|simplified|traditional|[简簡繁][体體]字?|^ภาษา/g, '')
    .trim();
  byName ??= new Map(
    LANGUAGE_CODES.flatMap((code) =>
      folded(LANGUAGE_NAMES[code])
        .split('|')
        .map((known) => [stem(known), code]),
    ),
  );
  return LANGUAGE_TAG.test(plain) ? languageOfTag(plain) : byName.get(stem(plain));
}
