import * as api from '@chalkline/domain/institutions';
import { isSupportedCountry } from 'libphonenumber-js';
import { IANAZone } from 'luxon';
import { isMember, type Caller } from '../../context';
import { newId } from '../../db/db';
import { saveChanges } from '../../db/records';
import { conflict, forbidden, invalid } from '../../http/errors';
import { page } from '../../http/paging';
import { route } from '../../http/route';
import { audit } from '../audit/trail';
import { holdFile, isImage } from '../files/holding';
import { addAccount } from '../users/accounts';
import { invite } from '../users/invites';
import { assertYearIsEditable } from './currentYear';
import { getLocaleOptions } from './localeOptions';
import { institutionById, institutionColumns, institutionInScope } from './records';

const currencies = new Set(Intl.supportedValuesOf('currency'));

function checkLocale({ currency, timezone, country }: Partial<api.Institution>) {
  if (currency && !currencies.has(currency)) throw invalid('currency', 'Enter a currency code, such as INR');
  if (country && !isSupportedCountry(country)) throw invalid('country', 'Enter a country code, such as IN');
  if (timezone && !IANAZone.isValidZone(timezone))
    throw invalid('timezone', 'Enter a time zone, such as Asia/Kolkata');
}

const hasStoredAmounts = ({ db }: Caller, id: string) =>
  db.has(
    `SELECT 1 FROM feeHeads WHERE institutionId = @id
     UNION ALL SELECT 1 FROM invoices WHERE institutionId = @id
     UNION ALL SELECT 1 FROM users JOIN salaryStructures USING (id) WHERE institutionId = @id
     UNION ALL SELECT 1 FROM books WHERE institutionId = @id AND value > 0
     UNION ALL SELECT 1 FROM loans WHERE institutionId = @id AND fine > 0`,
    { id },
  );

function holdLogo(ctx: Caller, logoUrl: string | null) {
  if (!isMember(ctx)) throw forbidden("An institution's own administrator sets its logo.");
  const held = holdFile(ctx, { kind: 'logo', id: ctx.institution.id }, logoUrl);
  if (held && !isImage(ctx, held)) throw invalid('logoUrl', 'Choose a PNG or JPEG picture');
  return held;
}

export const institutionRoutes = [
  route(api.listInstitutions, ({ db }, query) =>
    page<api.Institution>(db, query, {
      select: institutionColumns,
      from: 'institutions',
      where: [],
      orderBy: ['name', 'id'],
    }),
  ),

  route(api.getLocaleOptions, getLocaleOptions),

  route(api.createInstitution, (ctx, { admin, ...details }) => {
    checkLocale(details);
    const id = newId();
    ctx.db.insert('institutions', { id, trustId: ctx.db.value('SELECT id FROM trusts'), ...details });
    const office = { ...ctx, institution: institutionById(ctx, id) };
    audit(office, { action: 'institution.created', recordId: id, subject: details.name, after: details });
    invite(
      ctx,
      addAccount(office, { ...admin, role: 'admin' }, { email: 'admin.email', phone: 'admin.phone' }),
    );
    return office.institution;
  }),

  route(api.getInstitution, (ctx, { id }) => institutionInScope(ctx, id)),

  route(api.updateInstitution, (ctx, { id, logoUrl, ...changes }) => {
    const before = institutionInScope(ctx, id);
    checkLocale(changes);
    if (changes.currentYear) assertYearIsEditable(ctx, before, changes.currentYear);
    if (changes.currency && changes.currency !== before.currency && hasStoredAmounts(ctx, id)) {
      throw conflict('The currency cannot change once fees, salaries, book values or fines are stored.');
    }
    const logoChanged = logoUrl !== undefined && logoUrl !== before.logoUrl;
    saveChanges(ctx.db, 'institutions', before, {
      ...changes,
      logoUrl: logoChanged ? holdLogo(ctx, logoUrl) : undefined,
    });
    const after = institutionById(ctx, id);
    audit(
      { ...ctx, institution: after },
      { action: 'institution.changed', recordId: id, subject: after.name, before, after },
    );
    return after;
  }),
];
