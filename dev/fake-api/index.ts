export { createFakeApi, type FakeApi } from './create-fake-api';
export {
  createFakeNetwork,
  FAILING_FAULTS,
  type FakeNetwork,
  REORDERING_FAULTS,
} from './fake-network';
export {
  createUuidSequence,
  type FakeAccount,
  type FakeBlock,
  type FakeMember,
  type FakeOrganisation,
} from './state';
