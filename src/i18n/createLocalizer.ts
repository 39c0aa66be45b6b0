// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules'
import type { Day } from 'date-fns'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'
import { enUS } from 'date-fns/locale/en-US'
import { fr as frDateLocale } from 'date-fns/locale/fr'
import { createInstance, type TFunction, type i18n } from 'i18next'
import type { LocalePreferences } from '@/types/platform'
import { en } from './locales/en'
import { fr } from './locales/fr'

const LANGUAGES = {
  en: { translation: en, dateLocale: enUS },
  fr: { translation: fr, dateLocale: frDateLocale },
}
export type Language = keyof typeof LANGUAGES

/** An ISO string, or milliseconds since the Unix epoch. */
type TimeValue = string | number

/** Text, times and durations in the phone's language and hour format. */
export interface Localizer {
  i18n: i18n
  t: TFunction
  language: Language
  uses24HourClock: boolean
  /** "14:03" or "2:03 PM". */
  formatTime: (time: TimeValue) => string
  formatTimeWithSeconds: (time: TimeValue) => string
  /** "Today", "Yesterday", a weekday within the last week, otherwise a date. */
  formatDay: (time: TimeValue, nowMs: number) => string
  /** "Today, 14:03". */
  formatDayAndTime: (time: TimeValue, nowMs: number) => string
  /** `dayIndex` 0 is Sunday. */
  formatWeekday: (dayIndex: number, width: 'narrow' | 'wide') => string
  /** "40 s", "3 min 10 s" or "2 h 5 min"; "Duration unknown" for null. */
  formatSeconds: (totalSeconds: number | null) => string
}

export function selectLanguage(languageCodes: readonly string[]): Language {
  const isSupported = (code: string): code is Language => code in LANGUAGES
  return languageCodes.find(isSupported) ?? 'en'
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

function formatSecondCount(t: TFunction, totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = Math.floor(totalSeconds / 60) % 60
  const seconds = totalSeconds % 60
  if (hours > 0) {
    return minutes > 0
      ? t('time.hoursAndMinutes', { hours, minutes })
      : t('time.hours', { hours })
  }
  if (minutes > 0) {
    return seconds > 0
      ? t('time.minutesAndSeconds', { minutes, seconds })
      : t('time.minutes', { minutes })
  }
  return t('time.seconds', { seconds })
}

/** An i18next lookup is slow on Hermes, and a text with no options never changes. */
function cacheConstantTexts(t: TFunction): TFunction {
  const translate = t as (key: string, options?: object) => string
  const textsByKey = new Map<string, string>()
  return ((key: string, options?: object) => {
    if (options) return translate(key, options)
    const text = textsByKey.get(key) ?? translate(key)
    textsByKey.set(key, text)
    return text
  }) as TFunction
}

export function createLocalizer({
  languageCodes,
  uses24HourClock,
}: LocalePreferences): Localizer {
  const language = selectLanguage(languageCodes)
  const { translation, dateLocale: locale } = LANGUAGES[language]
  const instance = createInstance()
  // With inline resources, init completes synchronously.
  void instance.init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  })
  const t = cacheConstantTexts(instance.getFixedT(language))

  const formatTime = (time: TimeValue): string =>
    format(time, uses24HourClock ? 'HH:mm' : 'h:mm a', { locale })

  const formatDay = (time: TimeValue, nowMs: number): string => {
    const dayCount = differenceInCalendarDays(nowMs, time)
    if (dayCount === 0) return t('time.today')
    if (dayCount === 1) return t('time.yesterday')
    if (dayCount > 1 && dayCount < 7) {
      return capitalize(format(time, 'EEEE', { locale }))
    }
    const pattern = isSameYear(time, nowMs)
      ? t('time.datePattern')
      : t('time.dateWithYearPattern')
    return format(time, pattern, { locale })
  }

  return {
    i18n: instance,
    t,
    language,
    uses24HourClock,
    formatTime,
    formatTimeWithSeconds: (time) =>
      format(time, uses24HourClock ? 'HH:mm:ss' : 'h:mm:ss a', { locale }),
    formatDay,
    formatDayAndTime: (time, nowMs) =>
      t('time.dayAndTime', {
        day: formatDay(time, nowMs),
        time: formatTime(time),
      }),
    formatWeekday: (dayIndex, width) =>
      capitalize(locale.localize.day(dayIndex as Day, { width })),
    formatSeconds: (totalSeconds) =>
      totalSeconds === null
        ? t('time.durationUnknown')
        : formatSecondCount(t, totalSeconds),
  }
}
