export {verifyMembership} from './account/verifyMembership';
