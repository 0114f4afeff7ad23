/** Build settings, which react-native-dotenv inlines into the bundle. */
declare module '@env' {
  export const LIDWELL_SERVER_URL: string;
}
