const HOUR_MS = 3_600_000;
const HOURLY_WEATHER_CODES = [0, 0, 1, 2, 2, 3, 61, 61, 3, 2, 1, 0];
const SAMPLE_DAYS = [
  { code: 0, highC: 19, lowC: 11, precipitationPercent: 0 },
  { code: 2, highC: 18, lowC: 10, precipitationPercent: 10 },
  { code: 63, highC: 14, lowC: 9, precipitationPercent: 80 },
  { code: 95, highC: 15, lowC: 10, precipitationPercent: 60 },
  { code: 45, highC: 16, lowC: 8, precipitationPercent: 5 },
  { code: 3, highC: 20, lowC: 12, precipitationPercent: 0 },
  { code: 1, highC: 23, lowC: 13, precipitationPercent: 0 },
];

/** A response in the format of Open-Meteo's `/v1/forecast`, in the solar time zone of `longitude`. */
export function createSampleForecast(longitude: number, now: Date) {
  const utcOffsetMs = Math.round(longitude / 15) * HOUR_MS;
  const createLocalTime = (hourOffset: number) =>
    new Date(now.getTime() + utcOffsetMs + hourOffset * HOUR_MS);
  const localTimes = Array.from({ length: 48 }, (_, index) => createLocalTime(index));
  const calculateTemperature = (time: Date) => 15 + 4 * Math.cos(((time.getUTCHours() - 15) * Math.PI) / 12);
  const getDayFlag = (time: Date) => Number(time.getUTCHours() >= 6 && time.getUTCHours() < 19);
  const localNow = createLocalTime(0);

  return {
    utc_offset_seconds: utcOffsetMs / 1000,
    current: {
      weather_code: 0,
      is_day: getDayFlag(localNow),
      temperature_2m: calculateTemperature(localNow),
      apparent_temperature: calculateTemperature(localNow) - 1,
      relative_humidity_2m: 64,
      wind_speed_10m: 13,
    },
    hourly: {
      time: localTimes.map((time) => `${time.toISOString().slice(0, 13)}:00`),
      weather_code: localTimes.map((_, index) => HOURLY_WEATHER_CODES[index % HOURLY_WEATHER_CODES.length]),
      is_day: localTimes.map(getDayFlag),
      temperature_2m: localTimes.map(calculateTemperature),
    },
    daily: {
      time: SAMPLE_DAYS.map((_, index) =>
        createLocalTime(index * 24)
          .toISOString()
          .slice(0, 10),
      ),
      weather_code: SAMPLE_DAYS.map((day) => day.code),
      temperature_2m_max: SAMPLE_DAYS.map((day) => day.highC),
      temperature_2m_min: SAMPLE_DAYS.map((day) => day.lowC),
      precipitation_probability_max: SAMPLE_DAYS.map((day) => day.precipitationPercent),
    },
  };
}
