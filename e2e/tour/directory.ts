import {
  answer,
  back,
  by,
  discard,
  dismiss,
  exitStep,
  field,
  finish,
  menu,
  open,
  sampleProject,
  see,
  sheet,
  tapText,
  type,
} from './visitor';

export const firstLaunch = [
  ['Home', 'first launch', see('home.empty')],
  ['Clients', 'no clients', by('clients.title', see('clients.empty'))],
  ['Projects', 'no projects', by(back, 'projects.title', see('projects.empty'))],
  [
    'RecentlyDeleted',
    'nothing deleted',
    by(menu('projects.deleted.title'), see('projects.deleted.empty')),
  ],
  ['Pricelists', 'no pricelists', by(back, back, 'home.pricelists', see('pricelists.empty'))],
  ['NewEstimate', 'new estimate', by(back, 'home.newEstimate')],
  ['NewEstimate', 'a missing name', by('home.start', see('errors.field.required'))],
  [
    'NewEstimate',
    'discard question',
    by(type('home.clientName', 'Client A'), exitStep, see('common.discard.title')),
  ],
  ['Line', 'new line', by(dismiss, 'home.start', see('line.new'))],
  ['Editor', 'no lines', by(back, see('editor.empty'))],
  ['BusinessSetup', 'business set-up', by('editor.setUp.action')],
  [
    'Rooms',
    'no rooms',
    by(back, back, tapText('Client A'), menu('measure.rooms'), see('measure.noRooms')),
  ],
  ['Project', 'not found', by(open('projects/unknown'), see('backup.screen.gone'))],
  ['ImportPreview', 'no file yet', by(open('import'), see('pricelists.preview.fileHint'))],
];

async function restoreOwnBackup({ user, t, pick, answer }) {
  const { name, bytes } = await user.tapAndReceive(t('backup.export'));
  await answer('backup.didYouSave.confirm');
  await pick('backup.restore', name, bytes);
}

export const settings = [
  ['Settings', 'settings', by('settings.title')],
  ['Settings', 'languages', sheet('settings.fields.language')],
  ['BusinessSettings', 'business', by(dismiss, 'settings.business')],
  ['TaxSettings', 'tax', by(back, 'settings.tax')],
  ['TaxSettings', 'a tax in parts', by('settings.parts.split', 'settings.parts.add')],
  ['CurrencySettings', 'currency', by(discard, 'settings.currency')],
  ['NumberingSettings', 'numbering', by(back, 'settings.numbering')],
  ['EstimateSettings', 'estimate defaults', by(back, 'settings.estimates')],
  ['MarkupSettings', 'markup settings', by(back, 'settings.markup')],
  ['Backup', 'backup', by(back, 'backup.copies.title')],
  ['Backup', 'restore question', by(restoreOwnBackup, see('backup.confirm.title'))],
  [
    'Backup',
    'refused backup',
    by(
      dismiss,
      (visitor) => visitor.pick('backup.restore', 'notes.txt', 'Notes'),
      see('backup.refusal.title'),
    ),
  ],
];

export const directory = [
  ['Project', 'project', sampleProject],
  ['Project', 'project menu', sheet('common.more')],
  ['Project', 'send a job', by(answer('backup.job.send'), see('backup.job.withCosts'))],
  ['Project', 'delete question', by(dismiss, menu('projects.delete'), see('common.delete'))],
  ['ProjectForm', 'project form', by(dismiss, 'projects.edit')],
  ['ClientChooser', 'choose a client', field('projects.client')],
  [
    'Client',
    'client',
    by(back, type('projects.notes', 'Key under the mat'), discard, 'samples.job.client'),
  ],
  ['ClientForm', 'client form', by('common.edit')],
  ['Home', 'home', by(finish('common.save'), back, back, see('home.recent'))],
  ['Home', 'search results', type('home.search', '1')],
  ['Clients', 'clients', by('common.clearSearch', 'clients.title')],
  ['Projects', 'projects', by(back, 'projects.title')],
  ['Projects', 'no matches', by(type('projects.search', 'zzz'), see('common.noMatches'))],
];
