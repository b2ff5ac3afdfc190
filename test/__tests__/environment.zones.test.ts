const UTC_OFFSET_MINUTES_BY_TIME_ZONE: Record<string, number> = {
  UTC: 0,
  'Pacific/Kiritimati': -840,
  'Pacific/Pago_Pago': 660,
  'America/New_York': 300,
}

test('Date uses the time zone of the jest project', () => {
  const offsetMinutes = new Date(2027, 0, 15).getTimezoneOffset()
  expect(offsetMinutes).toBe(UTC_OFFSET_MINUTES_BY_TIME_ZONE[String(process.env.TZ)])
})

test('APIs that Hermes lacks are absent', () => {
  expect([Intl.PluralRules, Intl.Segmenter, Intl.RelativeTimeFormat, globalThis.crypto]).toEqual([
    undefined,
    undefined,
    undefined,
    undefined,
  ])
})
