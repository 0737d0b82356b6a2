export {deleteAccount} from './deleteAccount';
export {exportMemberData} from './exportMemberData';
export {sweepAccountDeletions} from './sweepAccountDeletions';
export {verifyMembership} from './verifyMembership';
