import type { Span } from '../verbatim.ts';
import type { Surname } from './surnames.ts';

const FORMAL_TITLE = /^(先生|小姐|女士|太太|夫人)/;
const TITLE =
  /^副?(老[师板]|警官|护士|设计师|[经助]理|教[授练]|博士|医生|大夫|律师|主[任管席编]|同[学志]|师傅|阿姨|叔叔|[爷奶]{2}|秘书|工程师|会计(?!划)|总统|.?[部处科局厂院校社组队市县省会课]长|董事长|某|氏|[总董工](?![结部体数额计共算量分价成收支产人面事作程厂资业具艺期])|[哥姐])/;
/** The start of a clause, or a word that a name often follows. */
const LEADS_TO_NAME =
  /(^|[^\u3400-\u9fff]|[和跟与同请請问問找给給叫是让讓谢謝的位了把被替帮迎诉到]|联系|通知|还有|我们|你们|这个)$/;
/** Characters that given names are mostly made of. */
const GIVEN =
  '[伟芳娜敏静丽强磊军洋勇艳杰娟涛明超秀霞平刚桂英华玉萍红玲芬燕彬鹏辉斌宇浩凯健俊帆帅旭宁龙林欣佳婷慧莹雪琳晶倩颖璐瑶怡梅兰凤洁云莉文志建国海晓小永德忠春秋雨思嘉子一振立庆新荣峰波飞鸿达淑美雅琪涵轩博泽睿晨阳婉君仁义礼智信光正世家宏伯仲冰丹谦惠贤哲俞昊]';
const GIVEN_NAME = new RegExp(`^${GIVEN}(?<![小一子家新正世立光平信建])|^${GIVEN}{2}`);
const LONG_GIVEN_NAME = new RegExp(`^${GIVEN}{2}`);
/** What follows 老于 and 小于 when they are people, and not "less than". */
const AFTER_NICKNAME = /^($|[，,。！!？?、]|[说你您来去在是呢吧啊也会已负])/;

function isName(before: string, after: string, { ends, starts, isPreposition, isRare }: Surname): boolean {
  if (/(?<![百同])姓$/.test(before)) return true;
  const isFree = ends === undefined ? LEADS_TO_NAME.test(before) : !before || !ends.includes(before.slice(-1));
  if (isFree && FORMAL_TITLE.test(after)) return true;
  if (isRare || (after && starts.includes(after.charAt(0)))) return false;
  const isNickname = /[老小阿]$/.test(before);
  if (!isPreposition) return isNickname || (isFree && (TITLE.test(after) || GIVEN_NAME.test(after)));
  if (isNickname) return LEADS_TO_NAME.test(before.slice(0, -1)) && AFTER_NICKNAME.test(after);
  // Places and dates are written like given names: 位于海宁, 我们于国庆.
  const mayBeGiven = isFree && !before.endsWith('们') && LONG_GIVEN_NAME.test(after);
  return LEADS_TO_NAME.test(before) && (TITLE.test(after) || mayBeGiven);
}

/** In characters. No title or leading word is longer. */
const REACH = 6;

/** Where one of `surnames` is a name, as far as its neighbours tell. */
export function namesIn(text: string, surnames: Record<string, Surname>): (Span & { written: string })[] {
  return text.split('').flatMap((character, start) => {
    const surname = surnames[character];
    const end = start + 1;
    if (!surname || !isName(text.slice(Math.max(0, start - REACH), start), text.slice(end, end + REACH), surname))
      return [];
    return [{ start, end, written: surname.written ?? character }];
  });
}
