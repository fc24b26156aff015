import type { Texts } from './texts';

type Rules = Record<string, RegExp>;

const words = (list: string) =>
  new RegExp(`(?<!\\p{L})(${list})(?!\\p{L})`, 'iu');

const everywhere: Rules = {
  'a straight quote or apostrophe': /["']/,
  'three dots for …': /\.\.\./,
  'a stray space': /^\s|\s$| {2}| [,.](\s|$)/,
  'a hyphen for a dash': / - /,
};

const noSpaceBeforeMarks = { 'a space before : ; ? !': /\s[:;?!]/ };
const noCyrillic = {
  'a Cyrillic letter in a Latin word': /[a-z][а-яё]|[а-яё][a-z]/i,
};

/** What each language's text must not contain. */
const faults: Record<string, Rules> = {
  de: {
    ...noSpaceBeforeMarks,
    ...noCyrillic,
    'quotes other than „…“': /[«»”]|(^|\s)“/,
    'Sie for du': /\p{Ll},? (Ihnen|Ihre?[mnrs]?|Sie)(?!\p{L})/u,
  },
  en: {
    ...noSpaceBeforeMarks,
    ...noCyrillic,
    'quotes other than “…”': /[«»„]/,
  },
  fr: {
    ...noCyrillic,
    'quotes other than « … »': /[„“”]/,
    'no no-break space inside « »': /«(?![\u00a0\u202f])|(?<![\u00a0\u202f])»/,
    'no no-break space before : ; ? !':
      /(?<![\u00a0\u202f]|geo|https?)[:;?!](\s|$)/,
    'tu for vous': words('tu|ton|tes|toi'),
  },
  ru: {
    ...noSpaceBeforeMarks,
    'a Latin letter in a Russian word': /[a-z][а-яё]|[а-яё][a-z]/i,
    'a Latin letter as a Russian word': /[а-яё] [aceopy] [а-яё]/,
    'quotes other than «…»': /”|(^|\s)“|«\s|\s»/,
    'е for ё': words(
      'еще|ее|(?<!(?:^|\\P{L})(?:о|об|в|на|при) (?:\\p{L}+[ое]м )?)жилье|жильем|свое|мое|нем|идет|придет|придется|(?:рас|под|у|от)?счет(?:чик)?\\p{L}*|учет\\p{L}*|ночевк\\p{L}*|ночевок|защищенн\\p{L}*|\\p{L}*(?:подтвержд|сохран|удал|отмен|заверш|включ|отключ|измен)ен|объем\\p{L}*|трех|четырех|остается|дает|передает(?:ся)?|создает(?:ся)?|берет(?:ся)?|ведет|найдет|начнет(?:ся)?|вернет(?:ся)?'
    ),
    'ты for вы': words('ты|тебя|тебе|твой|твоя|твоё|твои'),
  },
};

/** Every breach of the language's way of writing, as `key: rule: text`. */
export function writingFaults(
  language: string,
  texts: Texts,
  except: string[] = []
): string[] {
  const rules = Object.entries({ ...everywhere, ...faults[language] }).filter(
    ([rule]) => !except.includes(rule)
  );
  return Object.entries(texts).flatMap(([key, text]) =>
    rules.flatMap(([rule, pattern]) => {
      const found = pattern.exec(text.replace(/\{\{.+?\}\}/g, '0'));
      if (!found) return [];
      const from = Math.max(0, found.index - 20);
      return `${key}: ${rule}: ${found.input.slice(from, found.index + 20)}`;
    })
  );
}
