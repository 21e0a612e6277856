export type TodayServices = object;
