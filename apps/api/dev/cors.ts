import cors from 'cors';

/** Lets the browser preview, which has another origin, call the API and read the headers that the app uses. */
export const corsMiddleware = cors({ exposedHeaders: ['Date', 'Age', 'ETag', 'Feed-Observed-At'] });
