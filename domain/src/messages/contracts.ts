export interface MessageMutations {}
