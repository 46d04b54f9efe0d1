import { COLORS, MIN_TARGET_SIZE, RADII } from '@portal/domain/design-tokens';
import { OPTIONAL_CATEGORIES, type OptionalCategory } from '@portal/domain/notices';
import { defineStrings, PRODUCT_NAME } from '@portal/domain/strings';
import type { FastifyInstance } from 'fastify';
import { renderToStaticMarkup } from 'react-dom/server';
import type { Context } from '../../context';
import { createNotFoundError } from '../../errors';
import { isSameSecret } from '../../keyed-hash';
import { setPreference } from './preferences';
import { signSubscription, type Subscription } from './unsubscribe-url';

const t = defineStrings('unsubscribe', {
  question: 'Stop e-mail about “{{category}}”?',
  confirm: 'Unsubscribe',
  done: 'You will get no more e-mail about “{{category}}”',
  settings: 'Notification settings',
});

function renderPage(category: OptionalCategory, isDone: boolean): string {
  const colors = COLORS.light;
  const heading = t(isDone ? 'done' : 'question', {
    category: OPTIONAL_CATEGORIES.getLabel(category),
  });
  return renderToStaticMarkup(
    <html lang="en-NG">
      <head>
        <title>{PRODUCT_NAME}</title>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
      </head>
      <body
        style={{
          background: colors.background,
          color: colors.text,
          fontFamily: 'system-ui, sans-serif',
        }}
      >
        <main style={{ display: 'grid', gap: 24, maxWidth: 420, margin: '48px auto', padding: 16 }}>
          <h1 style={{ margin: 0, fontSize: 20 }}>{heading}</h1>
          {!isDone && (
            <form method="post">
              <button
                name="List-Unsubscribe"
                value="One-Click"
                style={{
                  width: '100%',
                  minHeight: MIN_TARGET_SIZE,
                  border: 0,
                  borderRadius: RADII.control,
                  background: colors.primary,
                  color: colors.onPrimary,
                  font: 'inherit',
                }}
              >
                {t('confirm')}
              </button>
            </form>
          )}
          <a href="/settings" style={{ color: colors.primary }}>
            {t('settings')}
          </a>
        </main>
      </body>
    </html>,
  );
}

/** RFC 8058: a POST unsubscribes with no sign-in. A GET only asks, since mail scanners follow links. */
export function registerUnsubscribeRoute(app: FastifyInstance, ctx: Context): void {
  app.route<{ Params: Subscription & { signature: string } }>({
    method: ['GET', 'POST'],
    url: '/api/unsubscribe/:userId/:category/:signature',
    config: { allowsCrossSiteRequests: true },
    async handler(request, reply) {
      const { signature, userId, category } = request.params;
      if (!isSameSecret(signature, signSubscription(ctx, { userId, category })))
        throw createNotFoundError('link');
      const user = await ctx.db
        .selectFrom('users')
        .select('id')
        .where('id', '=', userId)
        .executeTakeFirst();
      const isPost = request.method === 'POST';
      if (user && isPost)
        await setPreference(ctx, { userId, category, channel: 'mail', isEnabled: false });
      return reply
        .type('text/html; charset=utf-8')
        .send(`<!doctype html>${renderPage(category, isPost || !user)}`);
    },
  });
}
