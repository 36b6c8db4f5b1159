// Files as programs write them. They are model-written from descriptions of each layout, and none is a real export.
// `flow` is [entries, in, out], and `agrees` lists the file's own figures, each of which must agree with ours.

export const APP_LAYOUTS = {
  "a party report with receivable and payable": {
    text: `Name,Email,Phone No.,Address,GSTIN,Receivable Balance,Payable Balance,Credit Limit
,,,,,,,
Ravi Stores,ravi@example.com,9876543210,"12, MG Road",29ABCDE1234F1Z5,"1,250.50",0,5000
Bharat Traders,,9123456780,,,0,"20,000.00",
Sunita,,,,,0,0,
Total Gas Agency,,,,,4057.8,,
,,,,Total,"5,308.30","20,000.00",`,
    balances: ["Ravi Stores 1250.5", "Bharat Traders (s) 20000", "Sunita 0", "Total Gas Agency 4057.8"],
    agrees: ["total"],
  },
  "an accountant's ledger, with the party in its title": {
    text: `Sharma General Store,,,,,,
"14, Station Road, Jaipur",,,,,,
Ravi Stores,,,,,,
Ledger Account,,,,,,
,,,,,,
1-Apr-23 to 31-Mar-24,,,,,,
Date,Particulars,,Vch Type,Vch No.,Debit,Credit
1-Apr-23,To,Opening Balance,,,1000.00,
5-Apr-23,To,Sales,Sales,12,2500.00,
,By,Cash,Receipt,3,,1500.00
9-May-23,To,Sales,Sales,19,400.25,
3900.25,,,,,,1500.00
,By,Closing Balance,,,,2400.25
3900.25,,,,,,3900.25`,
    balances: ["Ravi Stores 2400.25"],
    flow: [3, 1500, 2900.25],
    agrees: ["closing", "total"],
    firstDay: "2023-04-05",
  },
  "a supplier's ledger": {
    text: `Ledger:,Bharat Traders,,,,,
1-Apr-2023 to 30-Apr-2023
Date,Particulars,,Vch Type,Vch No.,Debit,Credit
1-Apr-2023,Cr,Opening Balance,,,,5000
3-Apr-2023,Dr,Purchase,Purchase,1,,12000
20-Apr-2023,Cr,HDFC Bank,Payment,7,10000,
Total,,,,,10000,17000
,Cr,Closing Balance,,,7000,
,,,,,17000,17000`,
    balances: ["Bharat Traders (s) 7000"],
    flow: [2, 12000, 10000],
    agrees: ["closing", "total"],
  },
  "a day book with two rows of column names": {
    text: `Sharma General Store
14 Station Road
Jaipur
Day Book
1-Apr-23 to 3-Apr-23
Date,Particulars,Vch Type,Vch No.,Debit Amount,Credit Amount
,,,,Inwards Qty,Outwards Qty
1-Apr-23,Ravi Stores,Sales,1,2500,
1-Apr-23,Bharat Traders,Purchase,1,,12000
2-Apr-23,Ravi Stores,Receipt,1,,1000
2-Apr-23,Cash,Sales,2,300,
3-Apr-23,Bharat Traders,Payment,1,2000,`,
    balances: ["Ravi Stores 1500", "Bharat Traders (s) 10000"],
    flow: [5, 13300, 4500],
  },
  "a group summary": {
    text: `Sundry Debtors
Group Summary
Particulars,Closing Balance,
,Debit,Credit
Ravi Stores,1200,
Sunita,,300
Grand Total,1200,300`,
    balances: ["Ravi Stores 1200", "Sunita -300"],
    agrees: ["total"],
  },
  "a trial balance of parties": {
    text: `Account,Opening Balance,Debit,Credit,Closing Balance
Ravi,100.00 Dr,500,200,400.00 Dr
Bharat,50.00 Cr,100,900,850.00 Cr`,
    balances: ["Ravi 400", "Bharat (s) 850"],
  },
  "a bank statement": {
    text: `STATE CO-OP BANK LTD
Customer Name :,MR ANIL SHARMA
Account No :,50100012345678
  Date     ,Narration                     ,Value Dat,Debit Amount       ,Credit Amount      ,Chq/Ref Number   ,Closing Balance
********,********,********,********,********,********,********
 03/05/23  ,UPI-RAVI STORES               ,03/05/23 ,         0.00     ,      1500.00     ,0000312345678901       ,     11500.00
 04/05/23  ,ATM WDL                       ,04/05/23 ,      2000.00     ,         0.00     ,0000000000001234       ,      9500.00
 25/05/23  ,TOTAL GAS BILL                ,25/05/23 ,       940.50     ,         0.00     ,0000314512345678       ,      8559.50

"Closing Balance: 8,559.50"
This is a computer generated statement.`,
    flow: [3, 1500, 2940.5],
    agrees: ["closing", "running"],
    firstDay: "2023-05-03",
  },
  "a bank statement with one amount and its newest row first": {
    text: `Sl. No.,Transaction Date,Value Date,Description,Chq / Ref No.,Amount,Dr / Cr,Balance,Dr / Cr
1,20-06-2026 18:02,20-06-2026,NEFT RENT,N1,"8,000.00",DR,"4,500.00",CR
2,15-06-2026 09:30,15-06-2026,UPI SUNITA,U2,"2,500.00",CR,"12,500.00",CR`,
    flow: [2, 2500, 8000],
    agrees: ["running"],
  },
  "a cash book with parties on some rows": {
    text: `Date,Time,Remark,Party,Category,Mode,Entry By,Cash In,Cash Out,Balance
15 January 2023,09:47 pm,Counter sale,,Sale,Cash,Anil,5000,,5000
16 January 2023,10:05 am,tea,,Food,Cash,Anil,,10,4990
16 January 2023,10:05 am,tea,,Food,Cash,Anil,,10,4980
1-Dec-25,12:00 am,advance,Ravi,,Online,Anil,,500,4480
,,Final Balance,,,,,,,4480`,
    asks: ["type"],
    balances: ["Ravi 500"],
    flow: [4, 5000, 520],
    agrees: ["closing", "running"],
  },
  "a table whose year is in its headings": {
    text: `Date,Name,Details,Debit(-),Credit(+),Balance
December 2022,,,,,
28 Dec,Ravi,rice,"1,250.00",,"1,250.00 Dr"
April 2023,,,,,
08 Apr,Sunita,,,300.00,300.00 Cr
09 Apr,Ravi,cash,,250.00,"1,000.00 Dr"
Grand Total,,,"1,250.00",550.00,700.00 Dr`,
    asks: ["type"],
    balances: ["Ravi 1000", "Sunita -300"],
    flow: [3, 550, 1250],
    agrees: ["running", "total"],
    firstDay: "2022-12-28",
  },
  "credit beside payment": {
    text: `DATE,CUSTOMER NAME,NOTES,CREDIT,PAYMENT
"Apr 3, 2026",Ravi,rice,₹500,
"Apr 5, 2026",RAVI ,,,₹200
"Apr 5, 2026",Sunita,oil,Rs. 180/-,80`,
    balances: ["Ravi 300", "Sunita 100"],
    flow: [4, 280, 680],
  },
  "sales, purchases and payments with a part paid": {
    text: `Date,Ref No.,Party Name,Category Name,Type,Total,Payment Type,Received/Paid,Balance
14/04/2026,1,Ravi,,Sale,1000,Cash,400,600
15/04/2026,2,Bharat,,Purchase,5000,Cash,0,5000
16/04/2026,3,Ravi,,Payment-In,100,UPI,100,0
17/04/2026,4,Bharat,,Payment-Out,2000,Cheque,2000,0
18/04/2026,5,Cash Sale,,Sale,70,Cash,70,0
19/04/2026,6,Ravi,,Credit Note,50,Cash,0,50`,
    balances: ["Ravi 450", "Bharat (s) 3000"],
    flow: [7, 5620, 3000],
  },
  "invoices with signed amounts and numbered customers": {
    text: `invoice,datetime,customer_id,country,amount,lines,first_item
700101,2020-12-01T08:26,501,India,139.12,7,LAMP
700102,2020-12-01T08:28,501,India,22.20,2,HAND WARMER
C700103,2020-12-01T09:41,617,Nepal,-27.50,1,Discount
700107,2020-12-01T14:32,,India,5521.14,527,BOTTLE`,
    asks: ["side"],
    balances: ["501 161.32", "617 -27.5"],
    flow: [4, 27.5, 5682.46],
  },
  "a phone's contacts": {
    text: `First Name,Middle Name,Last Name,Nickname,Birthday,Notes,Labels,Phone 1 - Label,Phone 1 - Value
Ravi,,Kumar,,,,* myContacts,Mobile,+91 98765 43210
Sunita,,,,,,* myContacts,Mobile,09123456780`,
    asks: ["type"],
    balances: ["Ravi Kumar 0", "Sunita 0"],
  },
};
