import { createApp } from '../src/create-app.js';
import { createDevConfig } from './dev-config.js';
import { registerDevRoutes } from './dev-routes.js';
import { MailInbox } from './mail-inbox.js';
import { OffsetClock } from './offset-clock.js';
import { prepareDatabase } from './prepare-database.js';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const PREFLIGHT_CACHE_SECONDS = 3600;

const mailInbox = new MailInbox(mail =>
  console.log(`Mail to ${mail.to}: ${mail.subject}`),
);
const config = createDevConfig({
  LOG_LEVEL: 'warn',
  ...process.env,
  SMTP_URL: await mailInbox.listen(),
});

await prepareDatabase(config, {
  hasDemoData: process.env.DEMO_DATA !== 'false',
});

const clock = new OffsetClock();
const app = await createApp({ config, clock });
app.enableCors({
  origin: LOOPBACK_ORIGIN,
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  maxAge: PREFLIGHT_CACHE_SECONDS,
});
registerDevRoutes(app, clock, mailInbox);
app.enableShutdownHooks();
await app.listen(config.port, config.host);
console.log(`Server: ${await app.getUrl()}`);
