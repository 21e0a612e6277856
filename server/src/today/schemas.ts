import { z } from "zod";

const weatherConditionSchema = z
  .enum(["clear", "partlyCloudy", "cloudy", "fog", "drizzle", "rain", "snow", "thunderstorm"])
  .meta({ id: "WeatherCondition" });

const percentageSchema = z.number().nullable();

const forecastSchema = z
  .object({
    utcOffsetSec: z.int().describe("The offset of the forecast position's time zone"),
    current: z.object({
      condition: weatherConditionSchema,
      isDay: z.boolean(),
      temperatureC: z.number(),
      apparentTemperatureC: z.number().nullable(),
      humidityPercent: percentageSchema,
      windSpeedKmh: z.number().nullable(),
    }),
    hours: z.array(
      z.object({
        startsAt: z.iso.datetime(),
        condition: weatherConditionSchema,
        isDay: z.boolean(),
        temperatureC: z.number(),
      }),
    ),
    days: z.array(
      z.object({
        date: z.iso.date(),
        condition: weatherConditionSchema,
        highC: z.number(),
        lowC: z.number(),
        precipitationPercent: percentageSchema,
      }),
    ),
  })
  .meta({ id: "Forecast" });

const feedItemFields = {
  title: z.string(),
  source: z.string(),
  imageUrl: z.string().nullable(),
  publishedAt: z.iso.datetime().nullable(),
};

const headlineSchema = z.object({ ...feedItemFields, url: z.string() }).meta({ id: "Headline" });

const trackSchema = z
  .object({
    ...feedItemFields,
    url: z.string().describe("The audio or video file"),
    mediaKind: z.enum(["audio", "video"]),
    durationSec: z.number().nullable(),
  })
  .meta({ id: "Track" });

const fetchedAt = z.iso.datetime().describe("When the server last read the card's source");

const todayCardSchema = z
  .discriminatedUnion("kind", [
    z.object({ kind: z.literal("weather"), payload: forecastSchema, fetchedAt }),
    z.object({ kind: z.literal("news"), payload: z.array(headlineSchema), fetchedAt }),
    z.object({ kind: z.literal("music"), payload: z.array(trackSchema), fetchedAt }),
  ])
  .meta({ id: "TodayCard" });

export const todaySchema = z
  .object({
    cards: z.array(todayCardSchema).describe("At most one card of each kind"),
    hasWeatherSource: z.boolean().describe("Whether a position can yield a weather card"),
  })
  .meta({ id: "Today" });

export type WeatherCondition = z.infer<typeof weatherConditionSchema>;
export type Forecast = z.infer<typeof forecastSchema>;
export type Headline = z.infer<typeof headlineSchema>;
export type Track = z.infer<typeof trackSchema>;
export type TodayCard = z.infer<typeof todayCardSchema>;
