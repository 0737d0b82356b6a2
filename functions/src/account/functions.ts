export {verifyMembership} from './verifyMembership';
