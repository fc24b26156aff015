import { type Language, languageCodes } from '@/shared/i18n';

import { type Hit, searchIn } from './search';

/** What travellers type, under the article that answers it. */
const questions: Record<string, Record<Language, string>> = {
  'cancel-and-refund': {
    de: 'Ich habe storniert und Geld zurückbekommen',
    en: 'I cancelled and got my money back',
    fr: 'J’ai annulé et le camping m’a remboursé',
    ru: 'Я отменил бронь, и мне вернули деньги',
  },
  'record-payments': {
    de: 'Wo trage ich die Anzahlung ein?',
    en: 'Where do I enter the deposit I paid in advance?',
    fr: 'Où noter l’acompte que j’ai versé ?',
    ru: 'Куда записать предоплату?',
  },
  'add-photos': {
    de: 'Wie füge ich Bilder vom Stellplatz hinzu?',
    en: 'How do I add pictures of the campsite?',
    fr: 'Comment ajouter des photos du camping ?',
    ru: 'Как добавить фотографии кемпинга?',
  },
  'import-a-spreadsheet': {
    de: 'Kann ich meine alte Excel-Liste übernehmen?',
    en: 'Can I bring in my old Excel list?',
    fr: 'Puis-je récupérer mon ancien tableau Excel ?',
    ru: 'Можно ли загрузить мою старую таблицу из Excel?',
  },
  'share-a-trip': {
    de: 'Wie kann meine Frau die Reise auch sehen?',
    en: 'How can my wife see the trip too?',
    fr: 'Comment ma femme peut-elle voir le voyage ?',
    ru: 'Как жене тоже увидеть поездку?',
  },
  'new-or-lost-phone': {
    de: 'Ich habe ein neues Handy',
    en: 'I have got a new phone',
    fr: 'J’ai changé de téléphone',
    ru: 'У меня новый телефон',
  },
  'track-expenses': {
    de: 'Wo schreibe ich Tanken und Maut auf?',
    en: 'Where do I write down diesel and tolls?',
    fr: 'Où noter le gazole et les péages ?',
    ru: 'Где записывать траты на бензин?',
  },
  'itemise-a-price': {
    de: 'Kurtaxe und Strom extra berechnen',
    en: 'Tourist tax and electricity are charged extra',
    fr: 'La taxe de séjour et l’électricité sont en plus',
    ru: 'Курортный сбор и электричество оплачиваются отдельно',
  },
  'language-and-units': {
    de: 'Wie stelle ich die App auf Englisch um?',
    en: 'Can I have miles instead of kilometres?',
    fr: 'Comment mettre l’appli en anglais ?',
    ru: 'Как поменять язык?',
  },
  'protect-a-trip': {
    de: 'Reise mit Fingerabdruck sperren',
    en: 'How do I hide a trip from other people?',
    fr: 'Comment cacher un voyage avec un code ?',
    ru: 'Как поставить пароль на поездку?',
  },
  'what-is-stored-where': {
    de: 'Wo werden meine Daten gespeichert?',
    en: 'Who can see my data?',
    fr: 'Où sont gardées mes données ?',
    ru: 'Где хранятся мои данные?',
  },
  'getting-started': {
    de: 'Geht das auch ohne Internet?',
    en: 'Does it work without internet?',
    fr: 'Est-ce que ça marche sans internet ?',
    ru: 'Работает ли приложение без интернета?',
  },
  'record-a-route': {
    de: 'Wie zeichne ich die gefahrene Strecke auf?',
    en: 'How do I track where I am driving?',
    fr: 'Comment enregistrer mon trajet en roulant ?',
    ru: 'Как записать маршрут по GPS?',
  },
  'manage-vehicles': {
    de: 'Wie lege ich mein Womo an?',
    en: 'Where do I put the length of my motorhome?',
    fr: 'Où indiquer la longueur de mon camping-car ?',
    ru: 'Где указать длину автодома?',
  },
  'speak-at-reception': {
    de: 'Was sage ich an der Rezeption in Frankreich?',
    en: 'How do I ask for a pitch in French?',
    fr: 'Que dire à l’accueil en allemand ?',
    ru: 'Что сказать на ресепшене по-немецки?',
  },
};

/** A question in the results unfolds its answer and links to its article. */
function articleOf(hit: Hit) {
  if (hit.kind === 'article') return hit.article.id;
  return hit.kind === 'question' ? hit.question.articleId : hit.id;
}

describe.each(languageCodes)('a traveller who asks in %s', (language) => {
  test.each(
    Object.entries(questions).map(([id, asked]) => [asked[language], id])
  )('“%s” finds %s in the top three', async (question, articleId) => {
    const search = await searchIn(language);
    expect(search(question).slice(0, 3).map(articleOf)).toContain(articleId);
  });
});
