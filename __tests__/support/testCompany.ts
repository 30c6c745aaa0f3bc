import './emulators';

export {createTestCompany, createTestMember} from '@dev/fixtures/testCompany';
