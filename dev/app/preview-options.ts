const query = new URLSearchParams(location.search);

/** What the preview's address can ask for, as in `?phone=mia&deny=camera,calendar`. */
export const previewOptions = {
  /** Each name is a phone of its own, so that two tabs can be a parent and a child. */
  phone: query.get('phone') ?? 'first',
  apiUrl: query.get('api') ?? `http://127.0.0.1:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`,
  /** Any of camera, microphone, notifications and calendar. */
  denied: query.get('deny')?.split(',') ?? [],
  /** Stops the clock at this instant. */
  now: query.get('now'),
  showsBanners: query.get('banners') !== 'off',
};
