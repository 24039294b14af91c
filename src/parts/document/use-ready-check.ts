import type { OpenDocument } from '@/data/document/open-document';
import { useNavigator } from '@/data/navigation';
import { useSettings, useStore } from '@/data/reads';
import { takeTax } from '@/domain/documents/defaults';
import { isPriceMissing } from '@/domain/documents/document';
import { changeHeader } from '@/domain/documents/edits';
import { isSection, lacksQuantity, type Line } from '@/domain/documents/line';
import {
  type Doubt,
  doubtsAbout,
  hasNameLeftOut,
  isUnfinished,
  needsWords,
  WAIVABLE_DOUBTS,
} from '@/domain/documents/readiness';
import type { UnusualPrice } from '@/domain/known-prices/price-book';
import { addDays, calendarDateOf } from '@/domain/numbers/calendar-date';
import { keepDiscount } from '@/domain/pricing/agreement';
import { LEFT_OUT } from '@/domain/text';
import { type Option, useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import { describeUnusual } from '../known-prices/describe';
import { useUnusualPrices } from '../known-prices/use-unusual-prices';
import { describeAgreementChange } from './agreement-question';
import { useNumberCheck } from './use-number-check';

/** For an estimate that expired although Settings gives new ones no limit. */
const USUAL_VALID_DAYS = 30;

interface Question {
  title: string;
  message?: string;
  /** The ways to put it right. One that leaves the screen ends the check. */
  remedies: { label: string; apply: () => void; leaves?: boolean }[];
}

function screenToFinish(line: Line) {
  if (!needsWords(line)) return 'Measure';
  if (line.kind === 'text') return 'Text';
  return isSection(line) ? 'Section' : 'Line';
}

interface Check {
  /** The words for going ahead in spite of a doubt: "Share anyway". */
  anyway?: string;
  /** Doubts that do not matter here, or that have been answered already. */
  ignored?: readonly Doubt[];
}

/**
 * Asks the builder all that has to be settled before a document is sent, accepted or put in a client's
 * hands. The check gives the doubts that they chose to go ahead with, or null if they did not.
 */
export function useReadyCheck(open: OpenDocument) {
  const locale = useLocale();
  const { t, format } = locale;
  const { now } = useStore().environment;
  const settings = useSettings();
  const dialogs = useDialogs();
  const navigation = useNavigator();
  const hasOwnNumber = useNumberCheck(open);
  const findUnusual = useUnusualPrices();

  function doubts(unusual: readonly UnusualPrice[] = []): Doubt[] {
    const { document, pricing } = open.getState();
    return doubtsAbout(document, pricing, settings, calendarDateOf(now()), unusual.length);
  }

  function questionAbout(doubt: Doubt, unusual: readonly UnusualPrice[]): Question {
    const state = open.getState();
    const { header, lines } = state.document;
    const { id } = header;
    const agreeAgain = {
      label: t('agree.again'),
      apply: () => navigation.push('Agree', { id }),
      leaves: true,
    };
    switch (doubt) {
      case 'unfinishedLines': {
        const unfinished = lines.filter(isUnfinished);
        const finish = () =>
          unfinished
            .slice(0, 1)
            .forEach((line) => navigation.push(screenToFinish(line), { id, lineId: line.id }));
        return {
          title: t('sharing.unfinished.title', { count: unfinished.length }),
          message: unfinished.some(hasNameLeftOut)
            ? t('editor.nameLeftOut', { mark: LEFT_OUT })
            : t('sharing.unfinished.message'),
          remedies: [{ label: t('sharing.unfinished.finish'), apply: finish, leaves: true }],
        };
      }
      case 'notSetUp': {
        const apply = () => navigation.push('BusinessSetup', { documentId: id });
        return {
          title: t('editor.setUp.title'),
          message: t('sharing.notSetUp'),
          remedies: [{ label: t('sharing.setUpFirst'), apply, leaves: true }],
        };
      }
      case 'missedTax': {
        const label = t('sharing.missedTax.add', { rate: format.percent(settings.vatRate ?? 0) });
        return {
          title: t('sharing.missedTax.title'),
          remedies: [{ label, apply: () => open.edit(takeTax(settings)) }],
        };
      }
      case 'discountTooLarge':
        return {
          title: t('agree.discountTooLarge', {
            subtotal: format.amount(state.pricing.subtotal, header.decimals),
          }),
          remedies: [{ ...agreeAgain, label: t('agree.title') }],
        };
      case 'staleAgreement':
        return {
          title: describeAgreementChange(state, locale) ?? '',
          message: t('agree.question'),
          remedies: [{ label: t('agree.keep'), apply: () => open.edit(keepDiscount) }, agreeAgain],
        };
      case 'missingQuantities': {
        const title = t('bill.missing.title', { count: lines.filter(lacksQuantity).length });
        return { title, message: t('bill.missing.message'), remedies: [] };
      }
      case 'missingPrices': {
        const count = lines.filter((line) => isPriceMissing(line, header.kind)).length;
        const title = t('sharing.missing.title', { count });
        return { title, message: t('sharing.missing.message'), remedies: [] };
      }
      case 'unusualPrices': {
        const apply = () => navigation.push('PriceBill', { id, only: 'unusual' });
        return {
          title: t('known.unusual.title', { count: unusual.length }),
          message: describeUnusual(unusual, header, locale),
          remedies: [{ label: t('known.unusual.screen'), apply, leaves: true }],
        };
      }
      case 'expired': {
        const validUntil = addDays(calendarDateOf(now()), settings.validDays ?? USUAL_VALID_DAYS);
        const label = t('sharing.expired.extend', { date: format.date(validUntil) });
        return {
          title: t('sharing.expired.title', {
            date: format.date(header.validUntil ?? header.date),
          }),
          remedies: [{ label, apply: () => open.edit(changeHeader({ validUntil })) }],
        };
      }
    }
  }

  /** Gives the remedy that was chosen, null to go ahead without one, and undefined to stop. */
  async function ask(doubt: Doubt, anyway: string, unusual: readonly UnusualPrice[]) {
    const { remedies, ...question } = questionAbout(doubt, unusual);
    if (remedies.length === 0) {
      return (await dialogs.confirm({ ...question, confirm: anyway })) ? null : undefined;
    }
    const options: Option<Question['remedies'][number] | null>[] = remedies.map((value) => ({
      value,
      label: value.label,
    }));
    if (WAIVABLE_DOUBTS.includes(doubt)) options.push({ value: null, label: anyway });
    return dialogs.choose({ ...question, options });
  }

  async function check({
    anyway = t('signing.anyway'),
    ignored = [],
  }: Check): Promise<Doubt[] | null> {
    const waived = [...ignored];
    const unusual = waived.includes('unusualPrices') ? [] : await findUnusual(await open.settle());
    if (!unusual) return null;
    for (;;) {
      await open.settle();
      const doubt = doubts(unusual).find((each) => !waived.includes(each));
      if (!doubt) return (await hasOwnNumber()) ? waived : null;
      const remedy = await ask(doubt, anyway, unusual);
      if (remedy === null) waived.push(doubt);
      remedy?.apply();
      if (remedy === undefined || remedy?.leaves) return null;
    }
  }

  return { check, doubts };
}
