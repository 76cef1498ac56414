import type { LanguageCode } from '@mvm/protocol';

/** The same model-written sentences in each language, which show a base model what is wanted. */
export const EXAMPLES: Partial<Record<LanguageCode, string[]>> = {
  en: [
    'Can everyone hear me?',
    'The new office opens on the 15th.',
    'Yes, that is right.',
    "I read the report, but I don't agree with it.",
  ],
  ja: [
    '皆さん、聞こえますか？',
    '新しい事務所は15日に開きます。',
    'はい、その通りです。',
    '報告書を読みましたが、私は賛成できません。',
  ],
  zh: ['大家能听到我说话吗？', '新办公室将在15号开业。', '是的，没错。', '我读了报告，但是我不同意。'],
  ko: [
    '모두 제 말 들리세요?',
    '새 사무실은 15일에 문을 엽니다.',
    '네, 맞습니다.',
    '보고서를 읽었지만 저는 동의하지 않습니다.',
  ],
  es: [
    '¿Me oyen todos?',
    'La nueva oficina abre el día 15.',
    'Sí, así es.',
    'Leí el informe, pero no estoy de acuerdo.',
  ],
  fr: [
    "Est-ce que tout le monde m'entend ?",
    'Le nouveau bureau ouvre le 15.',
    "Oui, c'est exact.",
    "J'ai lu le rapport, mais je ne suis pas d'accord.",
  ],
  de: [
    'Können mich alle hören?',
    'Das neue Büro öffnet am 15. des Monats.',
    'Ja, das stimmt.',
    'Ich habe den Bericht gelesen, aber ich stimme nicht zu.',
  ],
};
