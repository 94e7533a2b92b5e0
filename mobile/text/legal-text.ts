import { t } from '@lingui/core/macro'

export type LegalSection = { heading: string; body: string }

export const getRenewalTerms = (): string =>
  t`Monthly and Yearly are charged to your store account and renew automatically at the price shown, unless you cancel at least 24 hours before the period ends. You can cancel in your store’s subscription settings. Lifetime is one payment, and doesn’t cancel a subscription that is already running.`

export const getTermsSections = (): LegalSection[] => [
  {
    heading: t`Your health`,
    body: t`Upfold is a training aid, not medical advice. You decide whether an exercise is safe for you. People progress at different speeds, and no result is promised by any date. Hands-free counting can miscount; you can correct any set.`,
  },
  {
    heading: t`Free and Pro`,
    body: t`Your first three completed workouts are free. After that, plan workouts need Pro. Tests, history, statistics, backups and exports are always free.`,
  },
  { heading: t`Renewal`, body: getRenewalTerms() },
  {
    heading: t`Refunds`,
    body: t`Your app store handles payments and refunds under its own terms. Deleting Upfold or its data doesn’t cancel a subscription.`,
  },
  {
    heading: t`Your data`,
    body: t`Your training data is yours. We hold no copy and can’t recover it, so export a backup before you change phones.`,
  },
]

export const getPrivacySections = (): LegalSection[] => [
  {
    heading: t`Your training`,
    body: t`Sessions, badges and settings are stored on this phone, along with safety copies that can still hold a session you deleted. Upfold has no account, no server, no ads and no analytics. Your phone’s own backup may include the app’s data. A file you export goes only where you send it, and isn’t encrypted.`,
  },
  {
    heading: t`Camera and motion`,
    body: t`The camera and the motion sensor run only during a set and just before one. What they sense is analysed on this phone, and is never stored or sent.`,
  },
  {
    heading: t`Voice`,
    body: t`The microphone is on only while you count by voice, including the rests between sets. Your phone recognises the speech by itself. If it can’t, Upfold asks you first, and only if you allow it does the audio go to your phone’s speech provider, such as Apple or Google. Turn off “Online voice counting” in Settings to take that back. Upfold keeps no audio and none of your words, only the count.`,
  },
  {
    heading: t`Health`,
    body: t`If you turn health sync on, Upfold adds each completed session’s start, end and reps to Apple Health or Health Connect. It reads none of your other health data. Deleting a session removes its workout there, where that is allowed.`,
  },
  {
    heading: t`Crash reports`,
    body: t`If Upfold crashes or hits an error, a report may go to Google’s Firebase Crashlytics. It says where the app failed, with your phone’s model, system version and state, and when the app was running. It carries random installation ids that Crashlytics and Firebase create. It holds no reps, sessions or account details.`,
  },
  {
    heading: t`Purchases`,
    body: t`Your app store handles payment. Upfold keeps which plan you have, its renewal date and the store’s purchase reference on this phone.`,
  },
  {
    heading: t`Deleting your data`,
    body: t`“Delete all data” in Settings erases everything Upfold stores about your training, the safety copies included. Workouts already in your health app and files you exported stay where they are.`,
  },
]
