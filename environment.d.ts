// Expo types every undeclared environment variable as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    API_HOST?: string;
    API_PORT?: string;
    APP_IDENTIFIER?: string;
    APP_PORT?: string;
    BUILD_NUMBER?: string;
    CHROMIUM_PATH?: string;
    DATABASE_URL?: string;
    E2E_PORT?: string;
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_DEV_API_PORT?: string;
    EXPO_PUBLIC_PRIVACY_POLICY_URL?: string;
    GOOGLE_SERVICES_JSON?: string;
    GOOGLE_SERVICES_PLIST?: string;
    PATH?: string;
    PGUSER?: string;
    PHOTO_DIRECTORY?: string;
    SCREENSHOT_PROFILES?: string;
  }
}
