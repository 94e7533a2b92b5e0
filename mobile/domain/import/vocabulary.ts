/** Longer text is a note, not a heading, a name or a date. The bound also limits the cost of every pattern. */
export const MAX_LABEL_LENGTH = 200

/** Lower-case words and numbers without accents or punctuation: "Série1 (réps)" gives "serie 1 reps". */
export const normalizeLabel = (label: string): string =>
  (
    label
      .slice(0, MAX_LABEL_LENGTH)
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/[a-z](?=[A-Z][a-z])/g, '$& ')
      .toLowerCase()
      .match(/\d+|[a-z\u00df-\u1fff\u3040-\u9fff]+/g) ?? []
  ).join(' ')

const createWordPattern = (alternatives: string, flags?: string): RegExp =>
  new RegExp(`\\b(?:${alternatives})\\b`, flags)
const createLabelPattern = (alternatives: string): RegExp => new RegExp(`^(?:${alternatives})$`)

const MOVEMENT_PATTERNS = {
  sitUp: createWordPattern(
    'sit ?up ?s?|abdominal(?:es)?|abdominais|abdominaux|abdos|addominali|redressements? assis|releves? de buste|rumpfbeugen?'
  ),
  crunch: createWordPattern('crunch(?:e?s)?|bauchpressen?'),
}

type Movement = keyof typeof MOVEMENT_PATTERNS

const REP_WORDS = 'reps?|repetitions?|repeticiones|repeticoes|ripetizioni|wiederh|wiederholungen|wdh|herh|herhalingen'
const COUNT_WORDS = 'count|amount|quantity|qty|value|anzahl|cantidad|quantidade|aantal'
const TOTAL_WORDS = 'totals?|totale|totaal|sum|summe|gesamt'
const SET_WORDS = 'set|serie|satz|round'
const SET_COUNT_WORDS = 'sets|series|satze|saetze|rounds'
const DAY_PART_WORDS = 'am|pm|morning|noon|midday|afternoon|evening|night'

/** Words that change neither the exercise nor the meaning of a column. */
const FILLER_PATTERN = createWordPattern(
  'body ?weight|bw|(?:number|no|num|nombre|numero) (?:of|de)|n|num|how many|per day|of|de|do|my|daily|today|done|completed|actual|regular|standard|normal|plain|full|floor',
  'g'
)

/** The first matching role applies. A pattern is tested without the heading's movement and filler words. */
const ROLE_PATTERNS = [
  ['notes', createWordPattern('notes?|comments?|remarks?|description|notiz(?:en)?|notas?|commentaires?|kommentar')],
  ['endTime', createWordPattern('end|ended')],
  ['date', createWordPattern('dates?|datum|fecha|data|datetime|timestamp|start time')],
  ['date', createLabelPattern('day|when|tag|jour|dia|giorno')],
  ['exercise', createWordPattern('exercises?|ubung|uebung|exercices?|ejercicios?|exercicios?|esercizio|oefening')],
  ['weight', createLabelPattern('(?:added )?(?:weight|gewicht|poids|peso)(?: (?:kgs?|lbs?))?')],
  ['setCount', createLabelPattern(`(?:(?:${TOTAL_WORDS}|anzahl) )?(?:${SET_COUNT_WORDS})|set count`)],
  [
    'setOrder',
    createLabelPattern(`(?:${SET_WORDS})(?: (?:order|number|no|nr|index))?|(?:reihenfolge|ordre|orde[mn]) .*`),
  ],
  [
    'setReps',
    createLabelPattern(
      `(?:(?:${SET_WORDS}|${REP_WORDS}|s|r) )*(?:\\d\\d?(?: (?:st|nd|rd|th))?|${DAY_PART_WORDS})(?: (?:${SET_WORDS}|${REP_WORDS}|max))*`
    ),
  ],
  ['reps', createLabelPattern(`(?:${REP_WORDS})(?: count| (?:per )?set)?|per set|sets (?:x )?reps`)],
  ['count', createLabelPattern(COUNT_WORDS)],
  ['total', createLabelPattern(`(?:(?:${REP_WORDS}|day) )?(?:${TOTAL_WORDS})(?: (?:${REP_WORDS}|count))?`)],
  ['unit', createLabelPattern('units?')],
  ['activity', createLabelPattern('activity|movement|habit|type|workout(?: type)?')],
] as const

export type ColumnRole = (typeof ROLE_PATTERNS)[number][0]

/** `movement` is set when the label names sit-ups or crunches. `role` is null for any other word in it. */
export type LabelMeaning = { role: ColumnRole | null; movement: Movement | null }

const findMovement = (words: string): Movement | null =>
  (Object.keys(MOVEMENT_PATTERNS) as Movement[]).find(movement => MOVEMENT_PATTERNS[movement].test(words)) ?? null

export const classifyLabel = (label: string): LabelMeaning => {
  const words = normalizeLabel(label)
  const movement = findMovement(words)
  const remainder = [...Object.values(MOVEMENT_PATTERNS), FILLER_PATTERN]
    .reduce((text, pattern) => text.replace(pattern, ''), words)
    .replace(/ +/g, ' ')
    .trim()
  if (movement && remainder === '') return { role: 'reps', movement }
  return { role: ROLE_PATTERNS.find(([, pattern]) => pattern.test(remainder))?.[0] ?? null, movement }
}

/** `certain` is imported, `possible` is asked about, and `none` is left out unless the trainee selects it. */
export type SitUpMatch = 'certain' | 'possible' | 'none'

/** Gyms use these names both for the floor exercise and for a machine. */
const AMBIGUOUS_NAME_PATTERN = createLabelPattern('(?:abs?|stomach) crunch(?:es)?|curl ?ups?')

export const matchExerciseName = (name: string): SitUpMatch => {
  const { role, movement } = classifyLabel(name)
  if (movement && (role === 'reps' || role === 'setReps')) return 'certain'
  return AMBIGUOUS_NAME_PATTERN.test(normalizeLabel(name)) ? 'possible' : 'none'
}

const TOTAL_PATTERN = createWordPattern(TOTAL_WORDS)

export const isTotalLabel = (label: string): boolean => TOTAL_PATTERN.test(normalizeLabel(label))

const PERSON_PATTERN = createLabelPattern(
  '(?:person|who|athlete|member|participant|player|user|client|student|trainee)(?: ?name)?|(?:first |full |vor)?name|(?:pre)?nom|nombre|nome|persona|personne|pessoa'
)

export const isPersonHeading = (heading: string): boolean => PERSON_PATTERN.test(normalizeLabel(heading))

export const isAmbiguousHeading = (heading: string): boolean =>
  matchExerciseName(heading) === 'possible' || /^(abs|core|bauch)$/.test(normalizeLabel(heading))

const OTHER_EXERCISE_PATTERN = createWordPattern(
  '(?:push|pull|press|chin) ?ups?|squats?|planks?|burpees?|lunges?|dips|flexiones|flexoes|pompes|liegestutzen?|sentadillas|bicycle|cable|decline|reverse|weighted|machine'
)

/** For free text, such as a file name or a title row. It is `possible` unless it names one kind of exercise alone. */
export const matchTitle = (title: string): SitUpMatch => {
  const words = normalizeLabel(title)
  const hasSitUps = findMovement(words) !== null
  if (hasSitUps === OTHER_EXERCISE_PATTERN.test(words)) return 'possible'
  return hasSitUps ? 'certain' : 'none'
}
