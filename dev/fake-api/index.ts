export { createFakeApi, type FakeApi } from './create-fake-api';
export { createFakeNetwork, type FakeNetwork, type NetworkFault } from './fake-network';
export {
  createUuidSequence,
  type FakeAccount,
  type FakeBlock,
  type FakeMember,
  type FakeOrganisation,
} from './state';
