import {parseLink} from '../../../logic/links/parseLink';

export default [
  {
    name: 'parses a link',
    run: () => parseLink('lamplit://practice').name,
    expected: 'Practice',
  },
];
