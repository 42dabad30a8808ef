function splitList(text) {
  return text.trim().split(/\s+/);
}

/** Parses entries of the form "key key: value value", separated by ";" or a line break. */
function parseTable(text) {
  const entries = text.trim().split(/[;\n]/);
  return new Map(
    entries.flatMap((entry) => {
      const [keys, values] = entry.split(':').map(splitList);
      return keys.map((key) => [key, values]);
    }),
  );
}

export const FILLER_WORDS = new Set(
  splitList('a an and at by for from in into of on or the to w with'),
);

export const NUMERALS = new Map([
  ...splitList('i ii iii iv v vi vii viii ix x').map((word, index) => [word, `${index + 1}`]),
  ...splitList('one two three four').map((word, index) => [word, `${index + 1}`]),
]);

/** Words that mark a first course. Students use them interchangeably. */
export const INTRODUCTORY_WORDS = new Set(
  splitList(`intro intr introd introduction introductory gen general prin princ principle principles
    fund fundamental fundamentals found foundation foundations elem elementary element elements
    basic basics beg beginning beginner beginners essentials surv survey`),
);

/** Words that a student may add to a title. */
export const OPTIONAL_WORDS = new Set(splitList('class classes course courses lecture'));

/** Title words that say little about the subject, so a query need not repeat them. */
export const GENERIC_WORDS = new Set([
  ...INTRODUCTORY_WORDS,
  ...splitList('college univ university lec lect lecture'),
]);

/** Abbreviations with several unrelated meanings, which are weaker evidence in a title. */
export const AMBIGUOUS_ABBREVIATIONS = parseTable(`
  adv: advanced advertising; alg: algorithm algebra algebraic; arch: architecture archaeology
  cent: century central; comm: communication community; con: constitutional contemporary
  dev: development developmental device; eng: engineering engineer english; gen: general genetics
  hum: human humanities; inter: intermediate international; lit: literature literary literacy
  man: management; mat: material; med: medicine medical media medieval
  micro: microeconomics microbiology; mod: modern modeling model; net: network
  op ops: operations operating; opt: optimization optics; org: organization organizational organic
  path: pathology; phys: physics physical physiology; pol poli: politics political policy
  pop: popular population; prod: production product; rep: representation; term: terminology
`);

/**
 * Conventional abbreviations with all their meanings. An entry is needed only where the general
 * rules fail: the abbreviation is itself a word ("lab"), is irregular ("intl"), or begins words that
 * it never stands for ("stat" and "statics").
 */
export const ABBREVIATIONS = new Map([
  ...AMBIGUOUS_ABBREVIATIONS,
  ...parseTable(`
    acct acctg actg: accounting accountancy; admin adm: administration administrative
    algo algs: algorithm; am amer: american america; anal: analysis analytic analytical
    anthro anth: anthropology; app appl: application applied; astro: astronomy astrophysics
    beg: beginning; bio biol: biology biological; bus biz: business; calc: calculus; cell: cellular
    chem chm: chemistry chemical; cog: cognitive cognition; cult: culture cultural; dig: digital
    econ: economics economy; ed educ: education educational; engr engrg: engineering engineer
    env: environment environmental; fin: finance financial; found: foundation; fresh: freshman
    fund: fundamental; govt gov: government; grad: graduate; hist his: history historical
    info: information informatics; intl: international; intro intr: introduction introductory
    kin: kinesiology; lab: laboratory; macro: macroeconomics; math: mathematics mathematical
    mgmt mgt: management managerial; myth: mythology; photo: photography
    prep: preparatory preparation; prof: professional; prop: property
    psych psyc psy: psychology psychological; pub: public; rehab: rehabilitation
    sci: science scientific scientist; sim: simulation; span: spanish; spec: special
    stat: statistics statistical; std stud: study; theatre: theater; top: topic; trig: trigonometry
    writ: writing; lb: lab laboratory; yr: year
  `),
]);

/** Phrases that students use for one another, in either direction. */
export const SLANG_GROUPS = [
  ['organic chemistry', 'orgo', 'ochem', 'o chem'],
  ['physical chemistry', 'pchem', 'p chem'],
  ['differential equations', 'diffeq', 'diff eq', 'diffy q', 'ode', 'odes'],
  ['partial differential equations', 'pde', 'pdes'],
  ['linear algebra', 'linalg'],
  ['anatomy physiology', 'a&p', 'a p'],
  ['electricity magnetism', 'e&m', 'e m'],
  ['data structures', 'dsa'],
  ['artificial intelligence', 'ai'],
  ['machine learning', 'ml'],
  ['natural language processing', 'nlp'],
  ['human computer interaction', 'hci'],
  ['object oriented', 'oop'],
  ['operating systems', 'os'],
  ['database', 'db'],
  ['computer science', 'cs', 'compsci'],
  ['political science', 'polisci', 'polysci', 'poly sci'],
  ['geographic information systems', 'gis'],
  ['american sign language', 'asl'],
  ['human resources', 'hr'],
  ['public relations', 'pr'],
  ['united states', 'us'],
  ['television', 'tv'],
];
