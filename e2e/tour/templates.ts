import { answer, back, by, field, finish, menu, open, sampleEstimate, see, type } from './visitor';

const named = (key) => (visitor) => visitor.user.tap(new RegExp(`^${visitor.t(key)}`));

export const templates = [
  [
    'SaveTemplate',
    'save as template',
    by(sampleEstimate, menu('editor.menu.others'), answer('templates.save')),
  ],
  [
    'Picker',
    'templates to pick',
    by(back, 'editor.addLine', 'templates.title', see('templates.past.own')),
  ],
  [
    'NewEstimate',
    'start from',
    by(open('new-estimate'), type('home.clientName', 'Client B'), field('templates.startFrom')),
  ],
  [
    'AddTemplate',
    'a new room',
    by(named('samples.templates.bathroom'), finish('home.start'), see('templates.anotherRoom')),
  ],
  ['Templates', 'templates', by(open('templates'), see('templates.changeHint'))],
  [
    'RenameTemplate',
    'rename a template',
    by(named('samples.templates.roof'), answer('pricelists.rename')),
  ],
];
