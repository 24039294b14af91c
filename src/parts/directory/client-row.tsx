import { firstLineOf } from '@/domain/directory/project';
import type { ClientSummary } from '@/store/directory/clients';
import type { Action } from '@/ui/controls/use-action';
import { joinDetails } from '@/ui/lists/details';
import { Row } from '@/ui/lists/row';

export function ClientRow({ client, onPress }: { client: ClientSummary; onPress: Action }) {
  return <Row title={client.name} detail={describeClient(client)} onPress={onPress} />;
}

export function describeClient({ company, address, phone }: ClientSummary): string {
  return joinDetails(company, firstLineOf(address), phone);
}
