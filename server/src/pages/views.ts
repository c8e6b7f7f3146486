// `html` escapes every value that is put into it.
import { html } from 'hono/html';
import { APP_NAME, whomToContact } from '@/lib/signIn';
import { PASSWORD_LENGTH } from '../auth';

type Html = ReturnType<typeof html>;

export type Purpose = 'sign-in' | 'sign-up';
export type FormErrors = Partial<Record<Field['name'], string[]>>;

interface CredentialsPage {
  purpose: Purpose;
  oauthQuery: string;
  operatorContact?: string;
  email?: string;
  errors?: FormErrors;
}

interface Field {
  name: 'email' | 'password' | 'repeated';
  label: string;
  autocomplete: string;
  value?: string;
  help?: string;
  error?: string;
}

const WORDING = {
  'sign-in': {
    title: 'Sign in',
    other: 'sign-up',
    otherLabel: 'Create an account',
    autocomplete: 'current-password',
    help: undefined,
  },
  'sign-up': {
    title: 'Create account',
    other: 'sign-in',
    otherLabel: 'I already have an account',
    autocomplete: 'new-password',
    help: `At least ${PASSWORD_LENGTH.min} characters`,
  },
};

function page(title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${APP_NAME}</title>
        <link rel="stylesheet" href="/style.css" />
      </head>
      <body>
        <main>
          <header>
            <p class="overline">${APP_NAME}</p>
            <h1>${title}</h1>
          </header>
          ${content}
        </main>
      </body>
    </html>`;
}

function field({ name, label, autocomplete, value, help, error }: Field): Html {
  return html`<div>
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${name === 'email' ? 'email' : 'password'}"
      value="${value}"
      autocomplete="${autocomplete}"
      aria-invalid="${String(Boolean(error))}"
      aria-describedby="${name}-note"
      required
    />
    ${error ? html`<p id="${name}-note" class="error" role="alert">${error}</p>` : html`<p id="${name}-note" class="help">${help}</p>`}
  </div>`;
}

export function credentialsPage({
  purpose,
  oauthQuery,
  operatorContact,
  email,
  errors,
}: CredentialsPage): Html {
  const { title, other, otherLabel, autocomplete, help } = WORDING[purpose];
  const note =
    purpose === 'sign-up'
      ? 'For athletes aged 13 and up. Under 18, you will need a parent or guardian with you.'
      : `Forgot your password? Contact ${whomToContact(operatorContact)}.`;
  return page(
    title,
    html`<form method="post">
        ${field({ name: 'email', label: 'Email', autocomplete: 'username', value: email, error: errors?.email?.[0] })}
        ${field({ name: 'password', label: 'Password', autocomplete, help, error: errors?.password?.[0] })}
        ${purpose === 'sign-up' && field({ name: 'repeated', label: 'Repeat password', autocomplete, error: errors?.repeated?.[0] })}
        <button>${title}</button>
      </form>
      <a href="/${other}?${oauthQuery}">${otherLabel}</a>
      <p class="help">${note}</p>`,
  );
}

export function problemPage(): Html {
  return page(
    'Start again from the app',
    html`<p>This sign-in link is wrong or out of date. Close this page and choose Sign in.</p>`,
  );
}
