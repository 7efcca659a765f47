export interface Locale {
  uses24HourClock(): boolean;
  getDecimalSeparator(): string;
}
