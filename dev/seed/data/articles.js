export const ARTICLES = [
  {
    authorKey: 'fuseina',
    hoursAgo: 5,
    picture: ['basket', 'sand'],
    title: 'What my first export order taught me about pricing',
    body: `<p>A shop in Bristol asked for 120 baskets, and I said yes before I had finished reading the message. Eleven weeks later the baskets were on a ship and I had made almost nothing.</p>
      <p>The weaving was the part I knew. Everything around it was what cost money.</p>
      <h2>The costs I forgot</h2>
      <ul><li><strong>Cartons.</strong> Baskets are light but large, and freight is charged by size.</li><li><strong>Rejects.</strong> One in ten came out too pale to match the sample.</li><li><strong>The road.</strong> Bolgatanga to Tema cost more than Tema to England.</li><li><strong>Waiting.</strong> I paid the weavers in March. I was paid in June.</li></ul>
      <blockquote>A big order at the wrong price is only a faster way to get tired.</blockquote>
      <h2>How I quote now</h2>
      <ol><li>Add up straw, dye, leather and a fair day's pay for each weaver.</li><li>Add a tenth for rejects.</li><li>Get the packing and transport prices in writing.</li><li>Only then add my profit, and ask for half before we start.</li></ol>
      <p>I was afraid the buyer would walk away from the new price. She replied within the hour: <em>“That is closer to what I expected.”</em></p>
      <p>We are now weaving her fourth order. My costing sheet is <a href="https://example.com/costing-sheet">free to copy</a>. Change the numbers, and please do not skip the cartons.</p>`,
  },
  {
    authorKey: 'wanjiru',
    hoursAgo: 29,
    picture: ['artist-palette', 'lilac'],
    title: 'I read 200 portfolios this year. Three projects is enough',
    body: `<p>I give each portfolio about four minutes. That sounds unkind, but it is plenty when the best work comes first.</p>
      <h2>Show one decision</h2>
      <p>Polished screens tell me that you know the tools. One honest paragraph about what you tried, what failed and what you changed tells me that you can do the job.</p>
      <blockquote>The project I remember best was a queue ticket for a clinic in Kisumu.</blockquote>
      <h2>Before you send it</h2>
      <ul><li>Open it on a phone, on mobile data.</li><li>Say which part of a team project was yours.</li><li>Remove the piece you keep apologising for.</li></ul>`,
  },
  {
    authorKey: 'tunde',
    hoursAgo: 75,
    picture: ['battery', 'leaf'],
    title: 'Keeping a remote job through power cuts',
    body: `<p>In two years with a team in Berlin I have missed one meeting. My street has had power for perhaps half of them.</p>
      <h2>Buy in this order</h2>
      <ol><li>A small backup battery for the router.</li><li>A second SIM on a different network.</li><li>A power bank that can charge the laptop.</li></ol>
      <p>Then tell your team the truth in the first week. People forgive a dropped call. What worries them is silence.</p>`,
  },
  {
    authorKey: 'amara',
    hoursAgo: 140,
    picture: ['mobile-phone', 'sky'],
    title: 'Test your design at the market, at noon',
    body: `<p>Our savings app looked lovely in the office. In Balogun market, on a cracked phone in full sun, nobody could find the button.</p>
      <p>Five traders gave me ten minutes each. All five held the phone in one hand and served customers with the other. None read more than the first three words of anything.</p>
      <h2>What we changed</h2>
      <ul><li>Grey text became black.</li><li>The amount moved to the top, three times larger.</li><li>Every payment now ends with a receipt you can show to someone else.</li></ul>`,
  },
  {
    authorKey: 'aminata',
    hoursAgo: 230,
    title: 'Vendre sur WhatsApp sans fatiguer ses clients',
    body: `<p>Trente photos par jour dans votre statut, et plus personne ne les regarde. Mes clientes à Abidjan vendent mieux avec trois.</p>
      <ul><li>Le matin : un produit, avec son prix.</li><li>À midi : les coulisses de l'atelier.</li><li>Le soir : le mot d'une cliente satisfaite.</li></ul>
      <p>Et surtout, n'écrivez jamais <em>« prix en privé »</em>.</p>`,
  },
];
