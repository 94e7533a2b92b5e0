import { describe, expect, it, onTestFinished } from 'vitest'

import { activateLocale } from '@/mobile/text/active-locale'

import { startWorkout } from './workout-harness'

const DIGIT_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine']

const startVoiceWorkout = (setReps = [0], request?: 'retest') => startWorkout({ countMode: 'voice', setReps, request })

it.each([
  ['es', ['siete', 'ocho', 'uno más', 'siguiente', 'deshacer'], 'terminé', 'saltar'],
  ['de', ['sieben', 'acht', 'noch eins', 'nächste', 'zurück'], 'stopp', 'überspringen'],
  ['fr', ['sept', 'huit', 'encore un', 'suivant', 'annuler'], 'terminé', 'passer'],
  ['pt-BR', ['sete', 'oito', 'mais um', 'próximo', 'desfazer'], 'terminei', 'pular'],
])('counts and takes commands in %s under an English interface', async (countingLanguage, phrases, done, skip) => {
  activateLocale({ language: 'en', countingLanguage }, { languageTags: [] })
  onTestFinished(() => activateLocale({ language: 'en', countingLanguage: 'en' }, { languageTags: [] }))
  const workout = await startVoiceWorkout([6])
  await workout.sayPhrases(...phrases)
  for (const command of [done, skip]) {
    await workout.waitForSilence()
    await workout.sayPhrases(command)
  }
  expect(workout.getSession()).toMatchObject({ currentSetIndex: 1, rest: null })
  expect(await workout.getStoredReps()).toEqual([8, 0, 0, 0, 0])
})

describe('commands', () => {
  it('"undo" removes a rep and "done" ends the set', async () => {
    const workout = await startVoiceWorkout([6])
    await workout.sayPhrases('seven', 'undo')
    expect(workout.speech.at(-1)).toBe('Back to 6.')
    await workout.sayPhrases('seven', 'almost done', 'skip', 'more time')
    expect(workout.getSession().rest).toBeNull()
    expect(workout.getState().source.recognizedText).toBe('more time')
    await workout.sayPhrases('done')
    expect(workout.speech.at(-1)).toMatch(/^7 reps\. Rest\./)
  })

  it('"more time" extends a rest and "skip" ends it, and every other phrase is ignored', async () => {
    const workout = await startVoiceWorkout([12])
    await workout.sayPhrases('done')
    await workout.waitMs(10_000)
    await workout.sayPhrases('one', 'undo', 'done', 'next', 'more time')
    expect(workout.getState().restSecondsLeft).toBe(55)
    await workout.sayPhrases('skip')
    expect(workout.speech.slice(-2)).toEqual(['15 more seconds.', 'Set 2 of 5: 14 reps.'])
    await workout.waitForSilence()
    expect(await workout.getStoredReps()).toEqual([12, 0, 0, 0, 0])
  })

  it('"done" at 0 reps in the last set must be said twice', async () => {
    const workout = await startVoiceWorkout([12, 14, 10, 10, 0])
    await workout.sayPhrases('done')
    await workout.waitForSilence()
    expect(workout.getSession().status).toBe('inProgress')
    await workout.sayPhrases('done')
    expect(workout.getSession().status).toBe('completed')
  })
})

describe('the app’s own speech', () => {
  it('does not hide the number that follows it', async () => {
    const workout = await startVoiceWorkout([12, 14, 10, 10, 15])
    await workout.sayPhrases('sixteen')
    await workout.waitMs(6500)
    await workout.sayPhrases('keep going or the set ends seventeen', 'eighteen')
    expect([workout.getRepCount(), workout.getSession().status]).toEqual([18, 'inProgress'])
  })

  it.each([
    { name: 'a prompt', setReps: [6], delayMs: 15_200, echo: "you're at seven say done or keep going" },
    { name: 'a remark', setReps: [12, 14, 10, 10, 22], delayMs: 100, echo: 'just three to a record' },
    { name: 'a remark before 12', setReps: [12, 14, 10, 10, 10], delayMs: 100, echo: 'just three two the minimum' },
  ])('is neither a rep nor a command: $name', async ({ setReps, delayMs, echo }) => {
    const workout = await startVoiceWorkout(setReps)
    await workout.performReps(1)
    const session = workout.getSession()
    await workout.waitMs(delayMs)
    const words = echo.split(' ')
    words.forEach((_, index) => workout.recognizer.emitTranscript(words.slice(0, index + 1).join(' '), false))
    workout.recognizer.emitTranscript(echo)
    await workout.waitMs(3000)
    expect(workout.getSession()).toBe(session)
  })
})

it('counts a number at the end of a sentence, 5.5 s after the last one', async () => {
  const workout = await startVoiceWorkout([12, 14, 10, 10, 15])
  await workout.sayPhrases('sixteen')
  await workout.waitMs(3500)
  await workout.sayPhrases('I can do this seventeen')
  await workout.waitMs(5000)
  expect([workout.getRepCount(), workout.getSession().status]).toEqual([17, 'inProgress'])
})

it('tells a trainee who carries the count into the next set to count from one', async () => {
  const workout = await startVoiceWorkout([12, 0])
  await workout.sayPhrases('thirteen', 'fourteen')
  expect(workout.getRepCount()).toBe(0)
  expect(workout.speech.at(-1)).toBe('Count from one in each set.')
  await workout.sayPhrases('one')
  expect(workout.getRepCount()).toBe(1)
})

it('stays at 20 when "one more" follows "twenty" in the same transcript', async () => {
  const workout = await startVoiceWorkout([19], 'retest')
  workout.recognizer.emitTranscript('twenty', false)
  await workout.waitMs(2000)
  const counts = ['twenty one', 'twenty one more', 'twenty one more'].map((transcript, index) => {
    workout.recognizer.emitTranscript(transcript, index === 2)
    return workout.getRepCount()
  })
  expect(counts).toEqual([20, 20, 20])
})

it.each([
  ['well', 11],
  ['fine', 4],
  ['ugh neck', 7],
])('does not count "%s" at %i', async (transcript, repCount) => {
  const workout = await startVoiceWorkout([repCount - 1])
  await workout.performReps(1)
  await workout.sayPhrases(transcript)
  expect(workout.getRepCount()).toBe(repCount)
})

it('reaches 40 when the count restarts at one after each ten', async () => {
  const workout = await startVoiceWorkout([0], 'retest')
  await workout.sayPhrases(...['ten', 'twenty', 'thirty', 'forty'].flatMap(tens => [...DIGIT_WORDS, tens]))
  expect(workout.getRepCount()).toBe(40)
})
