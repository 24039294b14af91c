import { withPhone } from './phone';

export interface ClientFields {
  name: string;
  company: string;
  email: string;
  phone: string;
  address: string;
  taxNumber: string;
  /** The language of their documents; null follows the app. */
  language: string | null;
  notes: string;
}

export interface Client extends ClientFields {
  id: string;
}

export const BLANK_CLIENT: ClientFields = {
  name: '',
  company: '',
  email: '',
  phone: '',
  address: '',
  taxNumber: '',
  language: null,
  notes: '',
};

const DETAILS = ['company', 'email', 'address', 'taxNumber'] as const;

/** What was typed just now counts. A detail that it takes the place of moves to the notes. */
export function withTypedDetails(known: ClientFields, typed: Partial<ClientFields>): ClientFields {
  const client = {
    ...known,
    phone: withPhone(known.phone, typed.phone ?? ''),
    language: typed.language ?? known.language,
  };
  const notes = [known.notes, typed.notes];
  for (const detail of DETAILS) {
    const text = typed[detail];
    if (!text || text.toLowerCase() === known[detail].toLowerCase()) continue;
    notes.push(known[detail]);
    client[detail] = text;
  }
  return { ...client, notes: notes.filter(Boolean).join('\n') };
}
