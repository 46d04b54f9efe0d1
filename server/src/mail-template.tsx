import { COLORS, RADII, TYPE_SCALE } from '@portal/domain/design-tokens';
import { PRODUCT_NAME } from '@portal/domain/strings';
import type { CSSProperties } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { Mail } from './services/mailer';

interface MailLink {
  label: string;
  url: string;
}

interface MailContent {
  subject: string;
  body: string;
  action?: MailLink;
  footer: string;
  footerLink?: MailLink;
}

const colors = COLORS.light;

const styles = {
  page: {
    margin: 0,
    padding: 16,
    background: colors.background,
    color: colors.text,
    fontFamily: 'system-ui, Arial, sans-serif',
    lineHeight: 1.5,
  },
  card: {
    maxWidth: 520,
    margin: '0 auto',
    padding: 24,
    background: colors.surface,
    borderRadius: RADII.card,
  },
  brand: { margin: 0, color: colors.primary, fontWeight: 700 },
  heading: { fontSize: TYPE_SCALE.heading.fontSize },
  body: { fontSize: TYPE_SCALE.body.fontSize, whiteSpace: 'pre-line' },
  button: {
    display: 'inline-block',
    padding: '12px 20px',
    background: colors.primary,
    color: colors.onPrimary,
    borderRadius: RADII.control,
    fontWeight: 600,
    textDecoration: 'none',
  },
  footer: { marginTop: 24, color: colors.textMuted, fontSize: TYPE_SCALE.caption.fontSize },
} satisfies Record<string, CSSProperties>;

function formatLink(link: MailLink | undefined): string | undefined {
  return link && `${link.label}: ${link.url}`;
}

/** Renders the text and HTML parts of a mail from the same content. */
export function renderMail({
  subject,
  body,
  action,
  footer,
  footerLink,
}: MailContent): Pick<Mail, 'subject' | 'text' | 'html'> {
  const text = [subject, body, formatLink(action), footer, formatLink(footerLink)]
    .filter(Boolean)
    .join('\n\n');
  const markup = renderToStaticMarkup(
    <html lang="en-NG">
      <body style={styles.page}>
        <div style={styles.card}>
          <p style={styles.brand}>{PRODUCT_NAME}</p>
          <h1 style={styles.heading}>{subject}</h1>
          <p style={styles.body}>{body}</p>
          {action && (
            <a href={action.url} style={styles.button}>
              {action.label}
            </a>
          )}
          <p style={styles.footer}>
            {footer}{' '}
            {footerLink && (
              <a href={footerLink.url} style={styles.footer}>
                {footerLink.label}
              </a>
            )}
          </p>
        </div>
      </body>
    </html>,
  );
  return { subject, text, html: `<!doctype html>${markup}` };
}
