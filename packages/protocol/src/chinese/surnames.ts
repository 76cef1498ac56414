/** A surname whose character converts to another in ordinary words. */
export interface Surname {
  /** How the other script writes the name, if not the same. */
  written?: string;
  /** After any of these characters, it ends an ordinary word. Without a list, it needs a word that leads to a name. */
  ends?: string;
  /** Before any of these, it starts one. */
  starts: string;
  /** It is also a preposition, so unless a title such as 先生 follows, it needs a word that leads to a name. */
  isPreposition?: boolean;
  /** So rare as a name that only 姓 or a title such as 先生 shows it. */
  isRare?: boolean;
}

/** From OpenCC's characters with several Traditional forms. The lists of words are model-written. */
export const IN_SIMPLIFIED: Record<string, Surname> = {
  范: { ends: '规模示典防师风垂就轨', starts: '围畴例本式儿' },
  余: { ends: '其剩多业残结盈课之有无空富节闲工十百千万亿0123456789', starts: '额下地数款生年波震热力暇光晖' },
  于: { ends: '由对关至属功在终等位处便利助益自源', starts: '是今此', isPreposition: true },
  游: { ends: '旅导上下中手网页桌出郊春秋周漫浏云交巡畅邮自日夜环重同神梦', starts: '戏客泳览行乐玩艇轮船击说标离记' },
  郁: { ends: '忧抑浓阴沉馥葱苍积郁', starts: '闷郁金结葱' },
  涂: { ends: '糊喷生', starts: '料层抹改鸦装上在了色红' },
  岳: { ends: '山五东西南北中', starts: '麓' },
  朴: { ends: '简质纯淳古俭诚', starts: '素实质' },
  钟: { written: '鍾', ends: '分秒点时闹警敲丧挂座摆洪物子', starts: '表头声楼点摆' },
  姜: { ends: '生葱干', starts: '汁茶汤丝片黄糖末还' },
  沈: { ends: '', starts: '阳' },
  谷: { ends: '山峡低硅稻五河', starts: '物子类歌底' },
  曲: { ends: '歌作戏乐插弯扭酒序舞', starts: '线折子目调' },
  胡: { ends: '二', starts: '子须同说乱' },
  党: { starts: '', isRare: true },
  后: { starts: '', isRare: true },
  干: { starts: '', isRare: true },
  咸: { starts: '', isRare: true },
  斗: { starts: '', isRare: true },
  丑: { starts: '', isRare: true },
  种: { starts: '', isRare: true },
  台: { starts: '', isRare: true },
};

/** These would become 干 and 于, which are other families. 乾 is also the Japanese name Inui. */
export const IN_TRADITIONAL: Record<string, Surname> = {
  乾: { ends: '餅晒曬烘風擦吹', starts: '', isRare: true },
  於: { starts: '', isRare: true },
};
