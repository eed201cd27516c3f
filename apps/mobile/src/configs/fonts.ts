// Phone builds embed Inter through expo-font's plugin in app.config.ts, so nothing loads at run time.
export {};
