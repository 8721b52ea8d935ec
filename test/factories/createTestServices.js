import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {createFakeSharing} from '../fakes/createFakeSharing';
import {createFakeViewCapture} from '../fakes/createFakeViewCapture';
import FakeDateTimeInput from '../fakes/FakeDateTimeInput';
import FakeRichTextInput from '../fakes/FakeRichTextInput';
import {createTestStorage} from './createTestStorage';

export function createTestServices(overrides) {
  return {
    ...createFakeServices(),
    DateTimeInput: FakeDateTimeInput,
    RichTextInput: FakeRichTextInput,
    sharing: createFakeSharing(),
    storage: createTestStorage(),
    viewCapture: createFakeViewCapture(),
    ...overrides,
  };
}
