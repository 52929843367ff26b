import { parseProductionConfig } from './config/config';
import { createWmataFeed } from './feeds/wmata-feed';
import { createLogger } from './monitoring/logger';
import { runUntilTerminated } from './process-lifecycle';
import { startServer } from './server';

await runUntilTerminated(() => {
  const config = parseProductionConfig(process.env);
  const clock = Date.now;
  const feed = createWmataFeed({ baseUrl: config.baseUrl, apiKey: config.apiKey, clock });
  return startServer({ config, feed, clock, logger: createLogger(config.logLevel) });
});
