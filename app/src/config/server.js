import Constants from 'expo-constants';

// In development, the server runs beside Expo on the same computer.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const developmentPort = process.env.EXPO_PUBLIC_SERVER_PORT ?? 3000;

export const serverAddress = (
  process.env.EXPO_PUBLIC_SERVER_URL || `http://${developmentHost}:${developmentPort}`
).replace(/\/$/, '');
