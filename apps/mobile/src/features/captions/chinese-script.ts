/** Each script under its own name, by its BCP-47 tag. */
export const CHINESE_SCRIPTS = { 'zh-Hans': '简体中文', 'zh-Hant': '繁體中文' } as const;

export type ChineseScript = keyof typeof CHINESE_SCRIPTS;

/** The script of the first Chinese among a device's languages. A named script outranks the region, as in `zh-Hans-HK`. */
export function scriptOfTags(tags: readonly string[]): ChineseScript {
  const chinese = tags
    .map((tag) => tag.toLowerCase().split(/[-_]/))
    .find(([first]) => first === 'zh' || first === 'yue');
  if (!chinese || chinese.includes('hans')) return 'zh-Hans';
  return chinese.some((part) => ['hant', 'tw', 'hk', 'mo'].includes(part)) ? 'zh-Hant' : 'zh-Hans';
}

/** From the Simplified characters that the server sends, to Traditional ones. */
export type Convert = (simplified: string) => string;
