// The French name and topic of each default room, by its English name.
const FRENCH_ROOMS = {
  Jobs: {
    name: 'Emploi',
    topic: 'Offres, avis sur les CV, entretiens et salaire à demander.',
  },
  Tech: {
    name: 'Tech',
    topic: 'Le code, les données et nos outils. Débutants bienvenus.',
  },
  Business: {
    name: 'Affaires',
    topic: 'Clients, fournisseurs, formalités et commerce entre pays.',
  },
  Relocation: {
    name: 'Expatriation',
    topic: 'Visas, logement et installation, par ceux qui ont sauté le pas.',
  },
  Freelancing: {
    name: 'Freelance',
    topic: 'Trouver des clients, fixer ses tarifs et se faire payer à temps.',
  },
  Creatives: {
    name: 'Créatifs',
    topic: 'Design, photo, mode, écriture et artisanat.',
  },
  Funding: {
    name: 'Financement',
    topic: 'Subventions, prêts, investisseurs et comment les aborder.',
  },
  Agribusiness: {
    name: 'Agrobusiness',
    topic: 'Cultiver, stocker, transformer et vendre.',
  },
  Scholarships: {
    name: 'Bourses',
    topic: 'Dates limites, lettres de motivation et vie étudiante.',
  },
};

export async function up(db) {
  await db.raw(
    "ALTER TABLE rooms ADD translations jsonb NOT NULL DEFAULT '{}'",
  );
  for (const [name, fr] of Object.entries(FRENCH_ROOMS)) {
    await db('rooms')
      .where({ name })
      .update({ translations: JSON.stringify({ fr }) });
  }
}

export function down(db) {
  return db.raw('ALTER TABLE rooms DROP translations');
}
