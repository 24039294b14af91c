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
