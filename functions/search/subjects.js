import { removeFillerWords, splitTokens } from './tokenize.js';

/**
 * Common subjects: the full names, then after ":" the nicknames and codes that mean this subject
 * at most schools. Ambiguous codes such as ENG are left to the abbreviation rules.
 */
const SUBJECT_TABLE = `
  accounting, accountancy: acct acctg acc; advertising:; aerospace engineering: aero
  african american studies, black studies: afam; animal sciences:; anthropology: anthro anth
  arabic: arab; architecture: arch; art, studio art: art arts; art history, history of art: arth arthist
  astronomy: astro astr; bioengineering, biomedical engineering: bme bioeng
  biology, biological sciences: bio biol biosci; business, business administration: bus biz
  chemical engineering: cheme chemeng; chemistry: chem; chinese: chin; civil engineering: cee civil
  classics: clas; cognitive science: cogsci; communication, communications, communication studies: comm comms
  comparative literature: complit; computer engineering: compe; computer science: cs compsci csci cse
  criminal justice, criminology: crim cj; dance: danc; earth sciences: earth; economics: econ
  education: educ edu; electrical engineering: ee ece; engineering: engr engin; english: engl
  environmental science:; environmental studies:; film, film studies: film; finance: fin
  french: fren; gender studies, womens studies: gws wgs wgss; geography: geog; geology: geol
  german: germ; government: gov govt; greek:; health: hlth; hebrew:; history: hist; honors: hon
  italian: ital; japanese: japn; journalism: jour; kinesiology: kin kines; korean: kor; latin:
  law: law; linguistics: ling; literature: lit; management: mgmt mgt; marketing: mktg mkt
  mathematics: math maths; mechanical engineering: meche mecheng mech; music: mus; nursing: nurs
  pharmacy: pharm phar; philosophy: phil philo; physical education: pe physed; physics: phys
  political science, politics: polisci polysci polsci poli pols; portuguese: port
  psychology: psych psyc psy; public health: pubh; public policy:; religion, religious studies: rel rels
  rhetoric: rhet; russian: russ; social work: socw; sociology: soc soci socio; spanish: span
  statistics: stat stats; theater, theatre, drama: thea; writing: writ
`;

/** Returns the lookup key of a name, nickname or code: its tokens without fillers or spaces. */
export function createNameKey(tokens) {
  return removeFillerWords(tokens).join('');
}

const SUBJECTS_BY_KEY = new Map(
  SUBJECT_TABLE.trim()
    .split(/[;\n]/)
    .flatMap((entry) => {
      const [nameList, nicknameList] = entry.split(':');
      const names = nameList.split(',').map((name) => removeFillerWords(splitTokens(name)));
      const subject = { names };
      const keys = [...names.map(createNameKey), ...splitTokens(nicknameList)];
      return keys.map((key) => [key, subject]);
    }),
);

export const SUBJECT_KEYS = [...SUBJECTS_BY_KEY.keys()];

/** Returns `{ names: string[][] }`, the same object for every key of one subject, or undefined. */
export function findSubject(key) {
  return SUBJECTS_BY_KEY.get(key);
}
