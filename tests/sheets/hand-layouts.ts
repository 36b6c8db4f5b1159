// Sheets as owners keep them by hand, model-written. The keys are those of app-layouts.ts.

export const HAND_LAYOUTS = {
  "a list of balances": {
    text: `Sharma Suppliers,,,
Udhar list as on 31/03/2026,,,
S.No,Name,Mobile,Balance
1,Ravi,9876543210,"1,23,456.50"
2,Sunita,,(200)
3,Karim,,-
4,Ravi,9123456780,75
,Total,,"1,23,331.50"`,
    asks: ["type"],
    balances: ["Ravi 123456.5", "Sunita -200", "Karim 0", "Ravi 75"],
    agrees: ["total"],
  },
  "a list answered as suppliers": {
    text: `Name,Amount\nBharat,2000\nGupta & Sons,350.75`,
    answers: { type: "supplier" },
    asks: ["type"],
    balances: ["Bharat (s) 2000", "Gupta & Sons (s) 350.75"],
  },
  "a list with a type": {
    text: `Party;Type;Opening Balance;Last payment date\nRavi;Customer;1.250,50;01/02/2026\nBharat;Vendor;900;\nRavi;supplier;40;`,
    balances: ["Ravi 1250.5", "Bharat (s) 900", "Ravi (s) 40"],
  },
  "a list with the side in words": {
    text: `Name,Amount,Status\nRavi,500,You will get\nBharat,900,You will give\nSunita,0,Settled`,
    balances: ["Ravi 500", "Bharat (s) 900", "Sunita 0"],
  },
  "a list of totals, paid and due": {
    text: `Customer,Total Bill,Paid,Due\nRavi,1000,400,600\nSunita,250,250,0\nKarim,90,,90\n,1340,650,690`,
    balances: ["Ravi 600", "Sunita 0", "Karim 90"],
    agrees: ["total"],
  },
  "a Bengali list": {
    text: `মায়ের দোয়া স্টোর\nক্রমিক নং,গ্রাহকের নাম,ঠিকানা,মোবাইল নম্বর,বকেয়া টাকা\n১,রহিম মিয়া,ঢাকা,০১৭১২৩৪৫৬৭৮,"৳১,২৫০"\n২,সুমন,,,৩০০/=\n,সর্বমোট,,,১৫৫০`,
    balances: ["রহিম মিয়া 1250", "সুমন 300"],
    agrees: ["total"],
  },
  "customers above suppliers": {
    text: `Customers\nName,Due\nRavi,500\nSunita,20\nTotal,520\n\nSuppliers\nName,Phone,Payable\nBharat,9123456780,900`,
    balances: ["Ravi 500", "Sunita 20", "Bharat (s) 900"],
    agrees: ["total"],
  },
  "customers beside suppliers": {
    text: `Customer,Balance,,Supplier,Balance\nRavi,500,,Bharat,900\nSunita,20,,,`,
    balances: ["Ravi 500", "Sunita 20", "Bharat (s) 900"],
  },
  "a list with no header": {
    text: `Ravi\t9876543210\t500\nSunita\t\t1,200`,
    asks: ["type"],
    balances: ["Ravi 500", "Sunita 1200"],
  },
  "lines from a chat": {
    text: `1. Ravi Kumar - 1,250\n2. Sunita 9876543210 Rs 300\n3. করিম ৮০ টাকা`,
    asks: ["type"],
    balances: ["Ravi Kumar 1250", "Sunita 300", "করিম 80"],
  },
  "names alone": { text: `Name\nRavi\nSunita\nravi`, asks: ["type"], balances: ["Ravi 0", "Sunita 0"] },
  "one amount, misspelt headers and unsorted rows": {
    text: `DTAE,TIME,CUSTMER,AMMOUNT,TYPE,REMARKES
25/04/2026,9.30,RAVI,500,GAVE,rice
03/04/2026,18:05,Ravi,200,Recieved,
04/04/2026,,sunita,120+45,gave,"oil, soap"`,
    balances: ["RAVI 300", "sunita 165"],
    flow: [3, 200, 665],
    firstDay: "2026-04-03",
  },
  "a Bengali book": {
    text: `তারিখ,নাম,বিবরণ,দিলাম,পেলাম,বাকি
৫ জানুয়ারি ২০২৬,রহিম,চাল,"১,২৫০",,"১,২৫০"
৭ই ফেব্রুয়ারী ২০২৬,সুমন,তেল,৩০০.৫০,,৩০০.৫০
২৫/০২/২০২৬,রহিম,,,২৫০,"১,০০০"
মোট,,,"১,৫৫০.৫০",২৫০,`,
    asks: ["type"],
    balances: ["রহিম 1000", "সুমন 300.5"],
    flow: [3, 250, 1550.5],
    agrees: ["running", "total"],
    firstDay: "2026-01-05",
  },
  "a Bengali book whose due is the credit": {
    text: `তারিখ,কাস্টমারের নাম,বাকি,জমা\n১৫-০১-২০২৬,রহিম,৫০০,\n১৬-০১-২০২৬,রহিম,,২০০`,
    balances: ["রহিম 300"],
    flow: [2, 200, 500],
  },
  "a Hindi book": {
    text: `तारीख,नाम,विवरण,उधार,जमा,बाकी
१५ अगस्त २०२६,रवि,चावल,५००,,५००
२० अगस्त २०२६,रवि,,,२००,३००
2 सितम्बर 2026,सुनीता,तेल,₹ 180,80,100
,कुल,,680,280,400`,
    asks: ["type"],
    balances: ["रवि 300", "सुनीता 100"],
    flow: [4, 280, 680],
    agrees: ["running", "total"],
  },
  "credit and payments of suppliers": {
    text: `Tarikh,Naam,Udhar,Jama\n15.08.2026,Bharat,5000,\n20.08.2026,Bharat,,2000`,
    answers: { type: "supplier" },
    asks: ["type"],
    balances: ["Bharat (s) 3000"],
    flow: [2, 5000, 2000],
  },
  "a sales register": {
    text: `Date,Bill No,Customer,Item,Qty,Rate,Amount,Paid,Due
2026-04-03,101,Ravi,rice,10,50,500,200,300
2026-04-04,102,Ravi,oil,2,90,180,,180
2026-04-04,103,Sunita,soap,1,30,30,30,0`,
    balances: ["Ravi 480", "Sunita 0"],
    flow: [5, 230, 710],
    agrees: ["running"],
  },
  "a purchase register": {
    text: `Date,Supplier,Purchase,Payment\n2026-04-03,Bharat,5000,1000\n2026-04-09,Bharat,,1500`,
    balances: ["Bharat (s) 2500"],
    flow: [3, 5000, 2500],
  },
  "bills marked paid or unpaid": {
    text: `Date,Client,Amount,Status\n2026-04-03,Ravi,500,Paid\n2026-04-09,Ravi,300,Unpaid`,
    asks: ["word"],
    balances: ["Ravi 300"],
    flow: [3, 500, 800],
  },
  "one party's page, whose balance starts before its first row": {
    text: `Ravi Stores Khata\nDate,Details,Gave,Got,Balance\n13/04/26,rice,500,,700\n-do-,oil,100,,800\n15/04/26,,,300,500`,
    asks: ["owner", "type", "earlier"],
    balances: ["Ravi Stores 500"],
    flow: [3, 300, 600],
    agrees: ["running"],
  },
  "one ledger under another": {
    text: `Customer: Ravi\nDate,Details,Debit,Credit\n13/04/26,rice,500,\nTotal,,500,\nCustomer: Sunita\nDate,Details,Debit,Credit\n14/04/26,oil,90,\n15/04/26,,,40\nTotal,,90,40`,
    balances: ["Ravi 500", "Sunita 50"],
    flow: [3, 40, 590],
    agrees: ["total"],
  },
  "income beside expenses": {
    text: `Date,Details,Income,,Date,Details,Expense\n13/04/26,sales,900,,13/04/26,rent,400\n,,,,14/04/26,tea,10`,
    flow: [3, 900, 410],
  },
  "a cash book in which a debit is money in": {
    text: `Cash Book\nDate,Particulars,Debit,Credit,Balance\n13/04/26,Sales,900,,900\n14/04/26,Rent,,400,500`,
    flow: [2, 900, 400],
    agrees: ["running"],
  },
  "a minus before all that goes out": {
    text: `Date,Description,Type,Amount\n2026-04-13,sales,Income,900\n2026-04-14,rent,Expense,-400`,
    flow: [2, 900, 400],
  },
  "opening balances among the entries": {
    text: `Date,Customer,Note,Gave,Got\n2026-04-01,Ravi,Opening balance,1000,\n2026-04-02,Ravi,Total paid,,400\n2026-04-03,Sunita,balance,,50\n,Ravi Total,,1000,400`,
    balances: ["Ravi 600", "Sunita -50"],
    flow: [2, 450, 0],
  },
  "a due for the row and a due in all": {
    text: `Date,Customer,Baki,Joma,Mot Baki\n15/04/2026,Rahim,₹20.05,,₹20.05\n16/04/2026,Rahim,,₹10.00,₹10.05`,
    balances: ["Rahim 10.05"],
    flow: [2, 10, 20.05],
    agrees: ["running"],
  },
  "a total that runs on beside one amount": {
    text: `Date,Customer,Amount,Paid/Received,Total\n15/04/2026,Ravi,500,Paid,500\n16/04/2026,Ravi,100,Received,400`,
    balances: ["Ravi 400"],
    flow: [2, 100, 500],
    agrees: ["running"],
  },
  "goods under a word that we do not know": {
    text: `Date,Customer,Sauda,Jama,Baki\n15/04/2026,Ravi,500,,500\n16/04/2026,Ravi,,100,400`,
    asks: ["word"],
    balances: ["Ravi 400"],
    flow: [2, 100, 500],
    agrees: ["running"],
  },
  "cash sales among credit sales": {
    text: `Date,Party,Type,Amount\n15/04/2026,Ravi,Credit Sale,500\n16/04/2026,Ravi,Cash Sale,100`,
    asks: ["word"],
    balances: ["Ravi 500"],
    flow: [3, 100, 600],
  },
  "what suppliers will get": {
    text: `সাপ্লায়ারের নাম,পাওনা\nভারত ট্রেডার্স,৫০০`,
    balances: ["ভারত ট্রেডার্স (s) 500"],
  },
  "entries with no dates": {
    text: `Name,Item,Gave,Got\nRavi,rice,500,\nRavi,,,200`,
    asks: ["undated", "type"],
    balances: ["Ravi 300"],
    flow: [2, 200, 500],
  },
  "entries with no header": {
    text: `13/04/2026,Ravi,rice,500,\n14/04/2026,Ravi,,,200`,
    asks: ["owner", "type", "word"],
    balances: ["Ravi 300"],
    flow: [2, 200, 500],
  },
};
