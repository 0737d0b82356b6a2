export {deleteAccount} from './deleteAccount';
export {exportMemberData} from './exportMemberData';
export {listDeletedAccounts} from './listDeletedAccounts';
export {sweepAccountDeletions} from './sweepAccountDeletions';
export {verifyMembership} from './verifyMembership';
