# hledger -f journal.csv --rules-file journal.rules balance
# Each row is set against an account named for its entry. Those come to zero, so no report shows them.
skip 1
fields date, code, account1, amount1-in, amount1-out, unit, description
account2 entry:%code
decimal-mark .
