// Reads and validates the settings in the environment. docs/deployment.md describes them for operators.
import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import express from 'express';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { DEFAULT_POOL_SIZE } from './database/pool.js';
import { CommandError } from './scripts/command.js';

const LOG_LEVELS = ['info', 'warn', 'error'];

function createRequiredSchema(description, isValid = () => true) {
  return z.string(`is not set. Set it to ${description}`).refine(isValid, `must be ${description}`);
}

function createIntegerSchema(minimum, maximum) {
  const isInRange = (text) => /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum;
  return createRequiredSchema(`an integer from ${minimum} to ${maximum}`, isInRange).transform(Number);
}

/** Returns the schema of an optional setting that is valid when `parseValue` does not throw. */
function createParsedSchema(description, parseValue) {
  const schema = z.string().transform((text, context) => {
    try {
      return parseValue(text);
    } catch (error) {
      context.addIssue(`must be ${description} (${error.message})`);
      return z.NEVER;
    }
  });
  return schema.optional();
}

function isSmtpUrl(text) {
  return /^smtps?:\/\/[^/?#]/.test(text) && URL.canParse(text);
}

function isSingleMailbox(text) {
  const mailboxes = parseAddresses(text);
  return mailboxes.length === 1 && z.regexes.html5Email.test(mailboxes[0].address);
}

/** Express reads every string as a list of addresses, so a boolean and a hop count are converted first. */
function parseTrustProxy(text) {
  if (text === 'true' || text === 'false') return text === 'true';
  if (/^\d+$/.test(text)) return Number(text);
  return express().set('trust proxy', text).get('trust proxy');
}

// No message repeats a URL, because it can hold a password.
export const databaseSettingsSchema = z.object({
  DATABASE_URL: createRequiredSchema('a URL such as postgres://user:password@localhost:5432/cellhaul', (text) =>
    /^postgres(ql)?:\/\//.test(text),
  ),
});

export const mediaSettingsSchema = databaseSettingsSchema.extend({
  MEDIA_DIRECTORY: createRequiredSchema('the directory for uploaded files'),
});

const serverSettingsSchema = mediaSettingsSchema.extend({
  SMTP_URL: createRequiredSchema('a URL such as smtps://user:password@mail.example.com:465', isSmtpUrl),
  MAIL_FROM: createRequiredSchema('one sender address, such as Cellhaul <cellhaul@example.com>', isSingleMailbox),
  HOST: createRequiredSchema('the address to listen on, such as 127.0.0.1 or 0.0.0.0'),
  PORT: createIntegerSchema(0, 65_535),
  TLS_CERT_FILE: createParsedSchema('a readable file', readFileSync),
  TLS_KEY_FILE: createParsedSchema('a readable file', readFileSync),
  TRUST_PROXY: createParsedSchema('a hop count, true, or a list of addresses, subnets and names', parseTrustProxy),
  DATABASE_POOL_SIZE: createIntegerSchema(2, 1000).default(DEFAULT_POOL_SIZE),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  SHUTDOWN_TIMEOUT_SECONDS: createIntegerSchema(1, 3600).default(25),
});

/** Returns the settings that `schema` names, or throws an error with a line for each invalid one. Blank means not set. */
export function readSettings(schema, environment) {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  throw new CommandError(result.error.issues.map(({ path, message }) => `${path[0]} ${message}`).join('\n'));
}

function getTlsOptions({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key }) {
  if (!cert && !key) return null;
  if (!key) throw new CommandError('TLS_KEY_FILE is not set. It is required with TLS_CERT_FILE');
  if (!cert) throw new CommandError('TLS_CERT_FILE is not set. It is required with TLS_KEY_FILE');
  try {
    createSecureContext({ cert, key });
  } catch (cause) {
    throw new CommandError('TLS_CERT_FILE and TLS_KEY_FILE must hold a PEM certificate and its private key', cause);
  }
  return { cert, key };
}

/** Returns the server's settings, with `tlsOptions`: `{ cert, key }`, or null when a proxy terminates TLS. */
export function readServerSettings(environment) {
  const settings = readSettings(serverSettingsSchema, environment);
  const tlsOptions = getTlsOptions(settings);
  if (!tlsOptions && !settings.TRUST_PROXY) {
    throw new CommandError('HTTPS is required. Set TLS_CERT_FILE and TLS_KEY_FILE, or name a proxy in TRUST_PROXY');
  }
  return { ...settings, tlsOptions };
}
