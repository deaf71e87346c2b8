const address: unknown = process.env.EXPO_PUBLIC_API_URL;

if (typeof address !== 'string' || address === '') {
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's address in frontend/.env.");
}

export const serverUrl = address.replace(/\/+$/, '');
