import path from 'node:path';
import { z } from 'zod';

export const isLoopback = (host: string) => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);

const webAddress = z.url({ protocol: /^https?$/, abort: true }).refine((address) => {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || isLoopback(hostname);
}, 'must be https:// unless the host is loopback');
const baseAddress = webAddress.transform((address) => address.replace(/\/+$/, ''));

const parsedWith = <T>(parse: (text: string) => T, expected: string) =>
  z.string().transform((value, check) => {
    try {
      return parse(value);
    } catch {
      check.addIssue(`must be ${expected}`);
      return z.NEVER;
    }
  });
const json = parsedWith<unknown>(JSON.parse, 'JSON');

const schema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: baseAddress.optional(),
  DATA_DIR: z.string().default('data'),
  WEB_DIR: z
    .string()
    .transform((directory) => path.resolve(directory))
    .optional(),
  BACKUP_DIR: z.string().optional(),
  BACKUP_KEEP: z.coerce.number().int().min(0).default(7),
  TRUST_PROXY: z.string().default('loopback'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  SMS_URL: webAddress.optional(),
  SMS_FORM: z.string().optional(),
  SMS_JSON: json.optional(),
  SMS_HEADERS: json.pipe(z.record(z.string(), z.string())).optional(),
  SMS_OK_PATTERN: parsedWith((pattern) => new RegExp(pattern), 'a regular expression').optional(),
  SMS_CODE_TEXT: z.string().optional(),
  SMS_CODE_TEMPLATE_ID: z.string().optional(),
  SMS_INVITE_TEXT: z.string().optional(),
  SMS_INVITE_TEMPLATE_ID: z.string().optional(),
  SMS_NOTICE_TEXT: z.string().optional(),
  SMS_NOTICE_TEMPLATE_ID: z.string().optional(),
  GATEWAY_URL: baseAddress.optional(),
  GATEWAY_API_KEY: z.string().optional(),
  GATEWAY_WEBHOOK_SECRET: z.string().optional(),
});

const companions = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['GATEWAY_URL', 'GATEWAY_API_KEY'],
  ['GATEWAY_URL', 'GATEWAY_WEBHOOK_SECRET'],
] as const;

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  const problems = [
    ...(result.error?.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`) ?? []),
    ...companions
      .filter(([service, needed]) => given[service] && !given[needed])
      .map(([service, needed]) => `${needed}: required with ${service}`),
  ];
  if (!result.success || problems.length) throw new Error(`Check these settings:\n${problems.join('\n')}`);
  const { PORT, PUBLIC_URL = `http://127.0.0.1:${PORT}`, DATA_DIR } = result.data;
  const { BACKUP_DIR = path.join(DATA_DIR, 'backups') } = result.data;
  return {
    ...result.data,
    PUBLIC_URL,
    DATA_DIR: path.resolve(DATA_DIR),
    BACKUP_DIR: path.resolve(BACKUP_DIR),
  };
}
